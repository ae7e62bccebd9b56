import type { Translation } from '../translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  errors: {},
  terms: {
    // Each starts with "pedido", so that the titles agree in gender and number.
    alertRequestNames: {
      absence: 'pedido de ausência',
      vacation: 'pedido de férias',
      expense: 'pedido de reembolso de despesa',
      allowance: 'pedido de ajuda de custo',
      justification: 'pedido de justificação',
      other: 'pedido',
      correction: 'pedido de correção de ponto',
      cancellation: 'pedido de cancelamento de ausência',
    },
    alertTitles: {
      newRequest: {
        own: 'O seu {{request}} aguarda decisão',
        team: '{{name}} enviou um {{request}}',
      },
      decision: {
        approved: '{{name}} aprovou o seu {{request}}',
        rejected: '{{name}} rejeitou o seu {{request}}',
      },
      requestReply: {
        own: '{{name}} respondeu ao seu pedido',
        team: '{{name}} comentou um pedido',
      },
      inconsistencyReply: {
        own: '{{name}} comentou o seu registo de ponto',
        team: '{{name}} comentou uma anomalia',
      },
      inconsistency: {
        own: '{{kind}}: verifique o seu ponto de {{date}}',
        team: '{{kind}}: {{name}}, {{date}}',
      },
      document: {
        lead: {
          own: 'O seu documento «{{item}}» expira a {{date}}',
          team: 'O documento «{{item}}» de {{name}} expira a {{date}}',
        },
        expiry: {
          own: 'O seu documento «{{item}}» chegou ao fim da validade ({{date}})',
          team: 'O documento «{{item}}» de {{name}} chegou ao fim da validade ({{date}})',
        },
      },
      policy: {
        lead: {
          own: 'A sua apólice {{item}} expira a {{date}}',
          team: 'A apólice {{item}} de {{name}} expira a {{date}}',
        },
        expiry: {
          own: 'A sua apólice {{item}} chegou ao fim da validade ({{date}})',
          team: 'A apólice {{item}} de {{name}} chegou ao fim da validade ({{date}})',
        },
      },
      vacation: {
        own: 'As suas férias começam a {{date}}',
        team: 'As férias de {{name}} começam a {{date}}',
      },
    },
    alertGroupTitles: {
      request_new: '{{count}} novos pedidos',
      request_decided: '{{count}} dos seus pedidos foram decididos',
      reply: '{{count}} novos comentários',
      inconsistency: '{{count}} anomalias por rever',
      doc_expiry: '{{count}} prazos de validade a verificar',
      key_date: '{{count}} períodos de férias começam em breve',
    },
  },
};
