import { baseApi } from './base';

export const { useSignOutEverywhereMutation, useDeleteAccountMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signOutEverywhere: build.mutation<null, void>({
      query: () => ({ method: 'POST', path: '/auth/sign-out-everywhere' }),
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', path: '/me' }),
    }),
  }),
});
