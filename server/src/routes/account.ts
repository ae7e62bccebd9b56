import {
  badgeCountsSchema,
  languageChangeSchema,
  profileSchema,
  pushTokenSchema,
} from '@shiftlark/domain/schemas/account';
import { defineRoute, type Route } from '../http/route';
import { getBadgeCounts, getProfile, setLanguage, setPushToken } from '../services/account';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/me',
    summary: 'Get the account with its member and company',
    access: 'account',
    module: 'none',
    response: profileSchema,
    handler: ({ context, session }) => getProfile(context, session.id),
  }),
  defineRoute({
    method: 'PUT',
    url: '/me/language',
    summary: 'Set the language of e-mails',
    access: 'account',
    module: 'none',
    body: languageChangeSchema,
    response: 'empty',
    handler: ({ context, session, body }) => setLanguage(context, session, body.language),
  }),
  defineRoute({
    method: 'PUT',
    url: '/me/push-token',
    summary: 'Set the push token of this session',
    access: 'employee',
    module: 'none',
    body: pushTokenSchema,
    response: 'empty',
    handler: ({ context, session, body }) => setPushToken(context, session, body.token),
  }),
  defineRoute({
    method: 'GET',
    url: '/me/badge-counts',
    summary: 'Count what is unread, pending or open',
    access: 'employee',
    module: 'none',
    response: badgeCountsSchema,
    handler: ({ context, actor }) => getBadgeCounts(context, actor),
  }),
];
