import { profileSchema } from '@shiftlark/domain/schemas/account';
import { createPageSchema } from '@shiftlark/domain/schemas/common';
import {
  companyChangeSchema,
  companyCountsSchema,
  companySchema,
  namedCurrencySchema,
  newCompanySchema,
} from '@shiftlark/domain/schemas/company';
import { defineRoute, type Route } from '../http/route';
import { changeCompany, getCompanyCounts } from '../services/company';
import { listCurrencies } from '../services/currencies';
import { createCompany } from '../services/onboarding';

export const companyRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/companies',
    summary: 'Create a company and become its admin',
    access: 'account',
    module: 'none',
    body: newCompanySchema,
    response: profileSchema,
    status: 201,
    handler: ({ context, session, body }) => createCompany(context, session, body),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/company',
    summary: "Change the company's settings",
    access: 'admin',
    module: 'none',
    body: companyChangeSchema,
    response: companySchema,
    handler: ({ context, actor, body }) => changeCompany(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    url: '/company/counts',
    summary: "Count the company's members and teams",
    access: 'admin',
    module: 'none',
    response: companyCountsSchema,
    handler: ({ context, actor }) => getCompanyCounts(context, actor),
  }),
  defineRoute({
    method: 'GET',
    url: '/currencies',
    summary: 'List the currencies with their names',
    access: 'employee',
    module: 'none',
    response: createPageSchema(namedCurrencySchema),
    handler: async ({ language }) => listCurrencies(language),
  }),
];
