import type { Translation } from '../translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  errors: {},
  terms: {
    // Each starts with "solicitud", so that the titles agree in gender and number.
    alertRequestNames: {
      absence: 'solicitud de ausencia',
      vacation: 'solicitud de vacaciones',
      expense: 'solicitud de reembolso de gastos',
      allowance: 'solicitud de dieta',
      justification: 'solicitud de justificación',
      other: 'solicitud',
      correction: 'solicitud de corrección de fichaje',
      cancellation: 'solicitud de cancelación de ausencia',
    },
    alertTitles: {
      newRequest: {
        own: 'Tu {{request}} está pendiente de decisión',
        team: '{{name}} ha enviado una {{request}}',
      },
      decision: {
        approved: '{{name}} ha aprobado tu {{request}}',
        rejected: '{{name}} ha rechazado tu {{request}}',
      },
      requestReply: {
        own: '{{name}} ha respondido a tu solicitud',
        team: '{{name}} ha comentado una solicitud',
      },
      inconsistencyReply: {
        own: '{{name}} ha comentado tus fichajes',
        team: '{{name}} ha comentado una incidencia',
      },
      inconsistency: {
        own: '{{kind}}: revisa tus fichajes del {{date}}',
        team: '{{kind}}: {{name}}, {{date}}',
      },
      document: {
        lead: {
          own: 'Tu documento «{{item}}» caduca el {{date}}',
          team: 'El documento «{{item}}» de {{name}} caduca el {{date}}',
        },
        expiry: {
          own: 'Tu documento «{{item}}» ha llegado a su fecha de caducidad ({{date}})',
          team: 'El documento «{{item}}» de {{name}} ha llegado a su fecha de caducidad ({{date}})',
        },
      },
      policy: {
        lead: {
          own: 'Tu póliza con {{item}} caduca el {{date}}',
          team: 'La póliza de {{name}} con {{item}} caduca el {{date}}',
        },
        expiry: {
          own: 'Tu póliza con {{item}} ha llegado a su fecha de caducidad ({{date}})',
          team: 'La póliza de {{name}} con {{item}} ha llegado a su fecha de caducidad ({{date}})',
        },
      },
      vacation: {
        own: 'Tus vacaciones empiezan el {{date}}',
        team: 'Las vacaciones de {{name}} empiezan el {{date}}',
      },
    },
    alertGroupTitles: {
      request_new: '{{count}} solicitudes nuevas',
      request_decided: 'Se han resuelto {{count}} de tus solicitudes',
      reply: '{{count}} comentarios nuevos',
      inconsistency: '{{count}} incidencias por revisar',
      doc_expiry: '{{count}} fechas de caducidad por revisar',
      key_date: '{{count}} periodos de vacaciones empiezan pronto',
    },
  },
};
