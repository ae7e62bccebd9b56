import { expect, test } from 'vitest';
import { isAlertModuleEnabled, listReceivableKinds } from '../src/alerts/availability';
import { ALERT_KINDS, MODULES } from '../src/enums';

test.each([
  ['manager', MODULES, ALERT_KINDS],
  ['employee', MODULES, ['request_decided', 'reply', 'doc_expiry', 'key_date']],
  ['manager', ['clock'], ['request_new', 'request_decided', 'reply', 'inconsistency']],
  ['admin', ['insurance'], ['doc_expiry']],
  ['admin', ['schedule', 'projects'], []],
])('lists the kinds that reach the role %s with modules %j', (role, modules, expected) => {
  expect(listReceivableKinds({ role }, { modules })).toEqual(expected);
});

test.each([
  ['request_new', 'request', { requestType: 'expense' }, 'expenses'],
  ['request_decided', 'request', { requestType: 'correction' }, 'clock'],
  ['reply', 'inconsistency', {}, 'clock'],
  ['doc_expiry', 'policy', {}, 'insurance'],
  ['doc_expiry', 'document', {}, 'documents'],
  ['key_date', 'request', {}, 'requests'],
])(
  'a %s alert on a %s with params %j needs the %s module',
  (kind, targetType, params, expected) => {
    const alert = { kind, targetType, params };
    expect(MODULES.filter((module) => isAlertModuleEnabled({ modules: [module] }, alert))).toEqual([
      expected,
    ]);
  },
);
