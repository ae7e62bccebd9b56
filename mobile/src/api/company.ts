import type { Company, CompanyChange, CompanyCounts } from '@shiftlark/domain/schemas/company';
import { companyReceived } from '../store/session';
import { baseApi } from './base';

/** A change to a member, a team or an invite can change the other two. */
export const ORGANIZATION_TAGS = ['members', 'teams', 'invites'] as const;

export const { useGetCompanyCountsQuery, useChangeCompanyMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCompanyCounts: build.query<CompanyCounts, void>({
      query: () => ({ path: '/company/counts' }),
      providesTags: ORGANIZATION_TAGS,
    }),
    changeCompany: build.mutation<Company, CompanyChange>({
      query: (body) => ({ method: 'PATCH', path: '/company', body }),
      invalidatesTags: ['company', 'vacationBalances'],
      async onQueryStarted(_change, { dispatch, queryFulfilled }) {
        // The caller of the endpoint handles its failure.
        const result = await queryFulfilled.catch(() => undefined);
        if (result) dispatch(companyReceived(result.data));
      },
    }),
  }),
});
