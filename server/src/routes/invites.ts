import { profileSchema } from '@shiftlark/domain/schemas/account';
import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  inviteAcceptanceSchema,
  inviteQuerySchema,
  inviteSchema,
} from '@shiftlark/domain/schemas/invites';
import { memberInputSchema } from '@shiftlark/domain/schemas/members';
import { defineRoute, type Route } from '../http/route';
import { createInvite, listInvites, resendInvite, revokeInvite } from '../services/invites/invites';
import { acceptInvite } from '../services/onboarding';

export const inviteRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/invites/accept',
    summary: 'Join a company with an invite code',
    access: 'account',
    module: 'none',
    body: inviteAcceptanceSchema,
    response: profileSchema,
    handler: ({ context, session, body }) => acceptInvite(context, session, body.code),
  }),
  defineRoute({
    method: 'GET',
    url: '/invites',
    summary: 'List the invites of people who have not joined yet, by name',
    access: 'admin',
    module: 'none',
    query: inviteQuerySchema,
    response: createPageSchema(inviteSchema),
    handler: ({ context, actor, query }) => listInvites(context, actor, query),
  }),
  defineRoute({
    method: 'POST',
    url: '/invites',
    summary: 'Add a member, or bring back a former one, and mail them a code',
    access: 'admin',
    module: 'none',
    body: memberInputSchema,
    response: inviteSchema,
    status: 201,
    handler: ({ context, actor, body, language }) => createInvite(context, actor, body, language),
  }),
  defineRoute({
    method: 'POST',
    url: '/invites/:id/resend',
    summary: 'Renew and mail the invite of an active member who has no account',
    access: 'admin',
    module: 'none',
    params: idParamsSchema,
    response: inviteSchema,
    handler: ({ context, actor, params, language }) =>
      resendInvite(context, actor, params.id, language),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/invites/:id',
    summary: 'Revoke an invite and deactivate its member',
    access: 'admin',
    module: 'none',
    params: idParamsSchema,
    response: 'empty',
    handler: ({ context, actor, params, language }) =>
      revokeInvite(context, actor, params.id, language),
  }),
];
