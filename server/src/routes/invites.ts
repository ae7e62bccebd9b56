import { profileSchema } from '@shiftlark/domain/schemas/account';
import { inviteAcceptanceSchema } from '@shiftlark/domain/schemas/invites';
import { defineRoute, type Route } from '../http/route';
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
];
