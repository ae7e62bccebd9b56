import type { Dispatch } from '@reduxjs/toolkit';
import type { Language } from '@shiftlark/domain/enums';
import type {
  BadgeCounts,
  CodeVerification,
  Profile,
  SignInResult,
} from '@shiftlark/domain/schemas/account';
import type { NewCompany } from '@shiftlark/domain/schemas/company';
import { profileReceived } from '../store/session';
import { baseApi } from './base';

async function storeProfile(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Profile }> },
): Promise<void> {
  // The caller of the endpoint handles its failure.
  const result = await queryFulfilled.catch(() => undefined);
  if (result) dispatch(profileReceived(result.data));
}

const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<null, { email: string }>({
      query: (body) => ({ method: 'POST', path: '/auth/otp/request', body }),
    }),
    verifyCode: build.mutation<SignInResult, CodeVerification>({
      query: (body) => ({ method: 'POST', path: '/auth/otp/verify', body }),
    }),
    getProfile: build.query<Profile, void>({
      query: () => ({ path: '/me' }),
      providesTags: ['company', 'members', 'teams'],
      onQueryStarted: storeProfile,
    }),
    createCompany: build.mutation<Profile, NewCompany>({
      query: (body) => ({ method: 'POST', path: '/companies', body }),
      invalidatesTags: ['company'],
      onQueryStarted: storeProfile,
    }),
    acceptInvite: build.mutation<Profile, { code: string }>({
      query: (body) => ({ method: 'POST', path: '/invites/accept', body }),
      invalidatesTags: ['company'],
      onQueryStarted: storeProfile,
    }),
    setLanguage: build.mutation<null, Language>({
      query: (language) => ({ method: 'PUT', path: '/me/language', body: { language } }),
      invalidatesTags: ['company'],
    }),
    getBadgeCounts: build.query<BadgeCounts, void>({
      query: () => ({ path: '/me/badge-counts' }),
      providesTags: ['alerts', 'requests', 'inconsistencies', 'company', 'members'],
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetProfileQuery,
  useCreateCompanyMutation,
  useAcceptInviteMutation,
  useSetLanguageMutation,
} = accountApi;

/** Undefined until loaded. A refetch renders the caller again only if a count has changed. */
export function useBadgeCounts(): BadgeCounts | undefined {
  return accountApi.useGetBadgeCountsQuery(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  }).data;
}
