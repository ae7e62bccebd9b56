import { defineRoute, type Route } from '../http/route';
import { deleteAccount } from '../services/privacy/account-deletion';
import { exportPersonalData } from '../services/privacy/personal-data';

export const privacyRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/me/data',
    summary: 'Download everything held about this account, as JSON',
    access: 'account',
    module: 'none',
    response: 'download',
    handler: ({ context, session }) => exportPersonalData(context, session),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/me',
    summary: "Delete this account, keeping the employer's work records",
    access: 'account',
    module: 'none',
    response: 'empty',
    handler: ({ context, session }) => deleteAccount(context, session),
  }),
];
