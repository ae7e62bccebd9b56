import { expect, test } from 'vitest';
import { parseReleaseSettings } from '../../src/core/release-settings';
import { loadTlsOptions } from '../../src/http/tls';
import { MINIMAL_ENVIRONMENT } from '../support/environment';

const PUBLIC_SERVER = { HOST: '0.0.0.0', PUBLIC_URL: 'https://hr.example.test' };
const CERTIFICATE = { TLS_CERT_FILE: 'missing-cert.pem', TLS_KEY_FILE: 'missing-key.pem' };

const parseOverrides = (overrides) =>
  parseReleaseSettings({ ...MINIMAL_ENVIRONMENT, ...overrides });

test.each([
  ['plain HTTP on loopback', {}],
  ['a certificate', { ...PUBLIC_SERVER, ...CERTIFICATE }],
  ['named proxies', { ...PUBLIC_SERVER, TRUSTED_PROXIES: '192.0.2.0/24, ::1' }],
])('accepts %s', (_, overrides) => {
  expect(() => parseOverrides(overrides)).not.toThrow();
});

test.each([
  [{ PUBLIC_URL: 'http://hr.example.test' }, 'PUBLIC_URL: must start with https://'],
  [{ HOST: '0.0.0.0' }, 'PUBLIC_URL: must start with https://'],
  [{ PUBLIC_URL: 'http://localhost/hr' }, 'PUBLIC_URL: must not have a path'],
  [PUBLIC_SERVER, 'TLS_CERT_FILE: is not set, and TRUSTED_PROXIES names no proxy'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE: is not set'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: must list IP addresses'],
  [{ S3_ENDPOINT: 'https://files.example.test', S3_BUCKET: 'hr' }, 'S3_ACCESS_KEY_ID: is not set'],
  [
    {
      S3_ENDPOINT: 'http://files.example.test',
      S3_BUCKET: 'hr',
      S3_ACCESS_KEY_ID: 'key',
      S3_SECRET_ACCESS_KEY: 'secret',
    },
    'S3_ENDPOINT: must start with https://',
  ],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => parseOverrides(overrides)).toThrow(expectedMessage);
});

test('an empty variable takes its default', () => {
  expect(parseOverrides({ PORT: '', HOST: '' })).toMatchObject({ PORT: 3000, HOST: '127.0.0.1' });
});

test('an unreadable certificate is named', async () => {
  await expect(loadTlsOptions(parseOverrides(CERTIFICATE))).rejects.toThrow(
    /^TLS_CERT_FILE.*ENOENT/,
  );
});
