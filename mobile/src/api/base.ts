import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { RESOURCES } from '@shiftlark/domain/realtime';
import type { Failure } from '../services/failure';
import { sendRequest, type ApiRequest, type ApiResult } from '../services/http';
import { selectToken, sessionEnded, type SessionState } from '../store/session';

/** A screen that opens on data older than this shows it and refetches. */
const STALE_AFTER_SECONDS = 10;

/** Calls `send` with the session's token, and ends the session if the server refuses that token. */
export async function sendAuthenticated<Data>(
  { dispatch, getState }: Pick<BaseQueryApi, 'dispatch' | 'getState'>,
  send: (token: string | null) => Promise<ApiResult<Data>>,
): Promise<ApiResult<Data>> {
  const getToken = (): string | null => selectToken(getState() as { session: SessionState });
  const token = getToken();
  const result = await send(token);
  // A late answer to an earlier session must not end the current one.
  if (result.error?.status === 401 && token && token === getToken()) dispatch(sessionEnded());
  return result;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = (request, api) =>
  sendAuthenticated(api, (token) => sendRequest(request, token));

/** Each resource's file injects its endpoints. Tags are the resources that `changed` events name. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: RESOURCES,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});
