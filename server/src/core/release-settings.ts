import { isLoopbackHost, isSecureUrl } from '@shiftlark/domain/urls';
import { parseSettings, SettingsError, type Environment, type Settings } from './settings';

function listTlsProblems(settings: Settings): string[] {
  const { protocol, hostname } = new URL(settings.PUBLIC_URL);
  const isOffLoopback = !isLoopbackHost(settings.HOST) || !isLoopbackHost(hostname);
  const problems: string[] = [];

  if (isOffLoopback && protocol !== 'https:') {
    problems.push('PUBLIC_URL: must start with https:// unless it and HOST are loopback addresses');
  }
  if (isOffLoopback && !settings.TLS_CERT_FILE && settings.TRUSTED_PROXIES.length === 0) {
    problems.push(
      'TLS_CERT_FILE: is not set, and TRUSTED_PROXIES names no proxy that terminates TLS',
    );
  }
  if (settings.S3_ENDPOINT && !isSecureUrl(settings.S3_ENDPOINT)) {
    problems.push('S3_ENDPOINT: must start with https:// unless it is a loopback address');
  }
  return problems;
}

/** Like `parseSettings`, and also refuses settings that allow unencrypted HTTP off loopback. */
export function parseReleaseSettings(environment: Environment): Settings {
  const settings = parseSettings(environment);
  const problems = listTlsProblems(settings);
  if (problems.length > 0) throw new SettingsError(problems.join('\n'));
  return settings;
}
