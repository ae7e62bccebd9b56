export const alerts = {
  errors: {},
  terms: {
    alertRequestNames: {
      absence: 'absence request',
      vacation: 'vacation request',
      expense: 'expense claim',
      allowance: 'allowance request',
      justification: 'leave justification',
      other: 'request',
      correction: 'clock correction',
      cancellation: 'leave cancellation',
    },
    alertTitles: {
      newRequest: {
        own: 'Your {{request}} is waiting for a decision',
        team: 'New {{request}} from {{name}}',
      },
      decision: {
        approved: '{{name}} approved your {{request}}',
        rejected: '{{name}} rejected your {{request}}',
      },
      requestReply: {
        own: '{{name}} replied to your request',
        team: '{{name}} commented on a request',
      },
      inconsistencyReply: {
        own: '{{name}} commented on your attendance',
        team: '{{name}} commented on an inconsistency',
      },
      inconsistency: {
        own: '{{kind}}: check your clocks for {{date}}',
        team: '{{kind}}: {{name}}, {{date}}',
      },
      document: {
        lead: {
          own: 'Your document “{{item}}” expires on {{date}}',
          team: '{{name}}’s document “{{item}}” expires on {{date}}',
        },
        expiry: {
          own: 'Your document “{{item}}” has reached its expiry date ({{date}})',
          team: '{{name}}’s document “{{item}}” has reached its expiry date ({{date}})',
        },
      },
      policy: {
        lead: {
          own: 'Your {{item}} policy expires on {{date}}',
          team: '{{name}}’s {{item}} policy expires on {{date}}',
        },
        expiry: {
          own: 'Your {{item}} policy has reached its expiry date ({{date}})',
          team: '{{name}}’s {{item}} policy has reached its expiry date ({{date}})',
        },
      },
      vacation: {
        own: 'Your vacation starts on {{date}}',
        team: '{{name}}’s vacation starts on {{date}}',
      },
    },
    // A group has at least two alerts, so these need no singular.
    alertGroupTitles: {
      request_new: '{{count}} new requests',
      request_decided: '{{count}} of your requests were decided',
      reply: '{{count}} new comments',
      inconsistency: '{{count}} inconsistencies to review',
      doc_expiry: '{{count}} expiry dates to check',
      key_date: '{{count}} upcoming vacations',
    },
  },
};
