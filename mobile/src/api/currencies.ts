import type { Language } from '@shiftlark/domain/enums';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { NamedCurrency } from '@shiftlark/domain/schemas/company';
import { baseApi } from './base';

export const { useListCurrenciesQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** The argument is only the cache key: every request already names the app's language. */
    listCurrencies: build.query<Page<NamedCurrency>, Language>({
      query: () => ({ path: '/currencies' }),
    }),
  }),
});
