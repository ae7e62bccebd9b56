import { readFile } from 'node:fs/promises';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { SettingsError, type Settings } from '../core/settings';

/** Null when the server has no certificate and speaks plain HTTP. */
export async function loadTlsOptions({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: Settings): Promise<SecureContextOptions | null> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return null;
  try {
    const options = { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) };
    // Validates the pair here, where the error can name the settings.
    createSecureContext(options);
    return options;
  } catch (error) {
    throw new SettingsError(`TLS_CERT_FILE, TLS_KEY_FILE: cannot be loaded (${String(error)})`);
  }
}
