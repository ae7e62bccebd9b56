import { expect, test } from 'vitest';
import { isSecureUrl } from '../src/urls';

test.each(['https://hr.example.test', 'http://localhost:3000', 'http://127.0.0.1', 'http://[::1]'])(
  '%s is secure',
  (url) => {
    expect(isSecureUrl(url)).toBe(true);
  },
);

test.each([
  'http://hr.example.test',
  'http://192.0.2.7:3000',
  'http://localhost.example.test',
  'http://127.0.0.1.example.test',
  'http://localhost@example.test',
])('%s is not secure', (url) => {
  expect(isSecureUrl(url)).toBe(false);
});
