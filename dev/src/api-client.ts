export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of any other content type. */
  body: unknown;
}

type SendRequest = (path: string, body?: unknown) => Promise<ApiResponse>;

export interface ApiClient extends Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  SendRequest
> {
  sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse>;
}

/** A multipart body with `content` in the field `file`. */
export function createUploadForm(content: Buffer, fileName: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), fileName);
  return form;
}

/** Sends a `FormData` body as multipart and any other as JSON. An error status does not reject. */
export function createApiClient(serverUrl: string, token?: string, language = 'en'): ApiClient {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse> {
    const headers = new Headers({ 'accept-language': language });
    const isMultipart = body instanceof FormData;
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body !== undefined && !isMultipart) headers.set('content-type', 'application/json');

    const response = await fetch(serverUrl + path, {
      method,
      headers,
      body: isMultipart ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}
