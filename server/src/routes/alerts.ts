import { alertQuerySchema, alertSchema } from '@shiftlark/domain/schemas/alerts';
import { createPageSchema, idParamsSchema } from '@shiftlark/domain/schemas/common';
import {
  notificationPreferencesSchema,
  preferenceChangesSchema,
} from '@shiftlark/domain/schemas/notification-preferences';
import { defineRoute, type Route } from '../http/route';
import { changePreferences, getPreferences } from '../services/alerts/preferences';
import { listAlerts, markAlertRead, markAllAlertsRead } from '../services/alerts/read-alerts';

export const alertRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/alerts',
    summary: 'List own alerts, newest first',
    access: 'employee',
    module: 'none',
    query: alertQuerySchema,
    response: createPageSchema(alertSchema),
    handler: ({ context, actor, query, language }) => listAlerts(context, actor, query, language),
  }),
  defineRoute({
    method: 'POST',
    url: '/alerts/:id/read',
    summary: 'Mark an alert as read',
    access: 'employee',
    module: 'none',
    params: idParamsSchema,
    response: alertSchema,
    handler: ({ context, actor, params, language }) =>
      markAlertRead(context, actor, params.id, language),
  }),
  defineRoute({
    method: 'POST',
    url: '/alerts/read-all',
    summary: 'Mark all own alerts as read',
    access: 'employee',
    module: 'none',
    response: 'empty',
    handler: ({ context, actor }) => markAllAlertsRead(context, actor),
  }),
  defineRoute({
    method: 'GET',
    url: '/me/notification-preferences',
    summary: 'Get the notification preferences by alert kind and channel',
    access: 'employee',
    module: 'none',
    response: notificationPreferencesSchema,
    handler: ({ context, actor }) => getPreferences(context, actor),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/me/notification-preferences',
    summary: 'Change some notification preferences',
    access: 'employee',
    module: 'none',
    body: preferenceChangesSchema,
    response: notificationPreferencesSchema,
    handler: ({ context, actor, body }) => changePreferences(context, actor, body),
  }),
];
