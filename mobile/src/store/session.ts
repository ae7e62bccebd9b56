import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Profile, SignInResult } from '@shiftlark/domain/schemas/account';
import type { Company } from '@shiftlark/domain/schemas/company';

export interface SessionState {
  token: string | null;
  /** The last profile that the server sent, kept so that the app opens without a network. */
  profile: Profile | null;
  /** Tokens of sign-outs that the server has not confirmed yet. */
  retiredTokens: string[];
}

const initialState: SessionState = { token: null, profile: null, retiredTokens: [] };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, ...profile } }: PayloadAction<SignInResult>) => ({
      ...state,
      token,
      profile,
    }),
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      // An answer can arrive after its account has signed out.
      if (state.profile?.email !== payload.email) return;
      // Every screen reads the member and the company, so unchanged ones keep their identity.
      state.profile = copyWithStructuralSharing(original(state.profile), payload);
    },
    companyReceived(state, { payload }: PayloadAction<Company>) {
      if (state.profile?.company?.id === payload.id) state.profile.company = payload;
    },
    sessionEnded: (state) => ({ ...state, token: null, profile: null }),
    tokenRetired(state) {
      if (state.token) state.retiredTokens.push(state.token);
    },
    tokenRevoked(state, { payload }: PayloadAction<string>) {
      state.retiredTokens = state.retiredTokens.filter((token) => token !== payload);
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectProfile: (state) => state.profile,
    selectMemberId: (state) => state.profile?.member?.id,
  },
});

export const {
  signedIn,
  profileReceived,
  companyReceived,
  sessionEnded,
  tokenRetired,
  tokenRevoked,
} = sessionSlice.actions;
export const { selectToken, selectProfile, selectMemberId } = sessionSlice.selectors;
