import {
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from '@shiftlark/domain/schemas/account';
import { endAllSessions, endSession } from '../core/sessions';
import { defineRoute, type Route } from '../http/route';
import { requestSignInCode, verifySignInCode } from '../services/auth';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/auth/otp/request',
    summary: 'Mail a sign-in code',
    access: 'public',
    module: 'none',
    body: codeRequestSchema,
    response: 'empty',
    handler: ({ context, body, language, request }) =>
      requestSignInCode(context, body.email, language, request.ip),
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/otp/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    module: 'none',
    body: codeVerificationSchema,
    response: signInResultSchema,
    handler: ({ context, body, language }) => verifySignInCode(context, body, language),
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this session',
    access: 'account',
    module: 'none',
    response: 'empty',
    handler: ({ context, session }) => endSession(context, session),
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/sign-out-everywhere',
    summary: 'End every session of this account',
    access: 'account',
    module: 'none',
    response: 'empty',
    handler: ({ context, session }) => endAllSessions(context, session.account.id),
  }),
];
