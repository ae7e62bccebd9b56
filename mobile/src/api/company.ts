import type { Company, CompanyChange } from '@shiftlark/domain/schemas/company';
import { companyReceived } from '../store/session';
import { baseApi } from './base';

export const { useChangeCompanyMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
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
