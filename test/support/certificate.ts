import { writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';
import { generate } from 'selfsigned';

/** Writes a certificate for localhost and 127.0.0.1, and returns the settings that use it. */
export async function createTlsEnvironment() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const environment = {
    PUBLIC_URL: 'https://localhost',
    TLS_CERT_FILE: test.info().outputPath('cert.pem'),
    TLS_KEY_FILE: test.info().outputPath('key.pem'),
  };
  await writeFile(environment.TLS_CERT_FILE, cert);
  await writeFile(environment.TLS_KEY_FILE, key);
  return environment;
}
