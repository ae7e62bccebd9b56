import type { SignedInMember } from './factories';

interface StorageState {
  cookies: [];
  origins: { origin: string; localStorage: { name: string; value: string }[] }[];
}

/** Playwright's `storageState` for a browser in which `member` signed in earlier. */
export async function createSignedInState(
  origin: string,
  { token, api }: Pick<SignedInMember, 'token' | 'api'>,
): Promise<StorageState> {
  const { body: profile } = await api.get('/me');
  const value = JSON.stringify({ version: 1, value: { token, profile, retiredTokens: [] } });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'shiftlark/session', value }] }],
  };
}
