const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i;
const HTTP_URL_PATTERN = /^http:\/\/([^/]+?)(:\d+)?(\/|$)/;

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(host);
}

/** Whether traffic to `url` is encrypted or stays on the device. */
export function isSecureUrl(url: string): boolean {
  const httpHost = HTTP_URL_PATTERN.exec(url)?.[1];
  return httpHost ? isLoopbackHost(httpHost) : url.startsWith('https://');
}
