import { resetAddress } from '../services/address';
import { isRetryable } from '../services/failure';
import { sendRequest } from '../services/http';
import type { RootState } from './reducer';
import { sessionEnded, tokenRetired, tokenRevoked } from './session';
import type { AppDispatch } from './store';

/** Ends the session at the member's request. Unlike after a 401, the next sign-in starts on Home. */
export function leaveSession(dispatch: AppDispatch): void {
  dispatch(sessionEnded());
  resetAddress();
}

/** Works offline: the phone forgets the session now, and the server is told when it can be reached. */
export function signOut(dispatch: AppDispatch): void {
  dispatch(tokenRetired());
  dispatch(leaveSession);
  void dispatch(revokeRetiredTokens);
}

export async function revokeRetiredTokens(
  dispatch: AppDispatch,
  getState: () => RootState,
): Promise<void> {
  for (const token of getState().session.retiredTokens) {
    const { error } = await sendRequest({ method: 'POST', path: '/auth/sign-out' }, token);
    if (!error || !isRetryable(error)) dispatch(tokenRevoked(token));
  }
}
