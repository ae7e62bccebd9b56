import { MINUTE_MS, SECOND_MS } from '@shiftlark/domain/time/units';
import { getCurrentLanguage, i18n } from '../i18n/i18n';
import { API_URL } from './api-url';
import { isFailure, type Failure } from './failure';
import type { DownloadedFile, FileUpload, TextResponse } from './files/local-file';
import { postFile } from './files/transfer';
import { isOffline } from './network';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const FILE_TIMEOUT_MS = 3 * MINUTE_MS;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Null, undefined and empty values are left out, and an array is joined with commas. */
  query?: object;
  body?: object;
  /** Posted as multipart, in place of `body`. */
  upload?: FileUpload;
}

export type ApiResult<Data = unknown> =
  { data: Data; error?: undefined } | { error: Failure; data?: undefined };

export function buildHeaders(token: string | null): Record<string, string> {
  return {
    'accept-language': getCurrentLanguage(),
    ...(token && { authorization: `Bearer ${token}` }),
  };
}

function buildUrl({ path, query = {} }: ApiRequest): string {
  const entries = Object.entries(query).map(([name, value]) => [name, String(value ?? '')]);
  const queryString = new URLSearchParams(entries.filter(([, value]) => value !== '')).toString();
  return API_URL + path + (queryString && `?${queryString}`);
}

/** Throws for an answer that is not the server's own, such as a Wi-Fi login or proxy error page. */
function parseResponse({ status, text }: TextResponse): ApiResult {
  if (status === 204) return { data: null };
  return status < 300 ? { data: JSON.parse(text) } : { error: parseFailure({ status, text }) };
}

function parseFailure({ status, text }: TextResponse): Failure {
  const body: unknown = JSON.parse(text);
  if (!isFailure(body)) throw new Error(`Response with status ${status} has no error body`);
  return { ...body, status };
}

export async function createConnectionFailure(): Promise<Failure> {
  if (await isOffline()) return { code: 'offline', message: i18n.t('common.offline') };
  return { code: 'unreachable', message: i18n.t('common.unreachable') };
}

/** Turns a timeout, a network error or a foreign answer into a failure without a status. */
async function runWithTimeout<Data>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<ApiResult<Data>>,
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await operation(controller.signal);
  } catch {
    return { error: await createConnectionFailure() };
  } finally {
    clearTimeout(timer);
  }
}

export function sendRequest(request: ApiRequest, token: string | null): Promise<ApiResult> {
  const { method, body, upload } = request;
  const url = buildUrl(request);
  const headers = buildHeaders(token);

  if (upload) {
    return runWithTimeout(FILE_TIMEOUT_MS, async (signal) =>
      parseResponse(await postFile(url, upload, { headers, signal })),
    );
  }
  if (body) headers['content-type'] = 'application/json';
  return runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
    const response = await fetch(url, { method, headers, signal, body: JSON.stringify(body) });
    return parseResponse({ status: response.status, text: await response.text() });
  });
}

export function fetchDownload(
  request: ApiRequest,
  token: string | null,
): Promise<ApiResult<DownloadedFile>> {
  return runWithTimeout<DownloadedFile>(FILE_TIMEOUT_MS, async (signal) => {
    const response = await fetch(buildUrl(request), { headers: buildHeaders(token), signal });
    if (!response.ok)
      return { error: parseFailure({ status: response.status, text: await response.text() }) };

    const name = response.headers.get('content-disposition')?.match(/filename="?([^";]+)/)?.[1];
    const mime = response.headers.get('content-type')?.split(';')[0];
    if (!name || !mime) throw new Error('Response has no file name or content type');
    return { data: { name, mime, bytes: new Uint8Array(await response.arrayBuffer()) } };
  });
}
