import { LOCALE_BY_LANGUAGE, type Language } from '@shiftlark/domain/enums';
import { capitalize } from '@shiftlark/domain/format';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { NamedCurrency } from '@shiftlark/domain/schemas/company';

/** The app cannot build this list: Hermes has no `Intl.supportedValuesOf` or `Intl.DisplayNames`. */
export function listCurrencies(language: Language): Page<NamedCurrency> {
  const currencyNames = new Intl.DisplayNames(LOCALE_BY_LANGUAGE[language], { type: 'currency' });
  const items = Intl.supportedValuesOf('currency').map((code) => ({
    code,
    name: capitalize(currencyNames.of(code) ?? code),
  }));
  return { items, nextCursor: null };
}
