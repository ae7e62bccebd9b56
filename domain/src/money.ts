/** A decimal with two places and a point, such as "42.50". */
type Amount = string;

export interface Money {
  amount: Amount;
  currency: string;
}

export const MAX_AMOUNT = 100_000;

const DECIMAL_PLACES = 2;
const CENTS_PER_UNIT = 100;
/** Either separator is decimal. Grouping is not accepted, since "1,000" would be ambiguous. */
const TYPED_AMOUNT_PATTERN = /^(-?)(\d*)(?:[.,](\d*))?$/;

type ParsedAmount =
  | { amount: Amount }
  | { error: 'invalid_amount' | 'amount_too_precise' | 'amount_not_positive' | 'amount_too_large' };

function convertToCents(decimal: string): bigint {
  const [units = '', fraction = ''] = decimal.split('.');
  return BigInt(units + fraction.padEnd(DECIMAL_PLACES, '0'));
}

function formatCents(cents: bigint): Amount {
  const digits = String(cents).padStart(DECIMAL_PLACES + 1, '0');
  return `${digits.slice(0, -DECIMAL_PLACES)}.${digits.slice(-DECIMAL_PLACES)}`;
}

/** Parses the typed amount of an expense or allowance. It never rounds. */
export function parseAmount(text: string): ParsedAmount {
  const [, sign, units = '', fraction = ''] = TYPED_AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (!units && !fraction) return { error: 'invalid_amount' };
  if (fraction.length > DECIMAL_PLACES) return { error: 'amount_too_precise' };

  const cents = convertToCents(`${units}.${fraction}`);
  if (sign || cents === 0n) return { error: 'amount_not_positive' };
  if (cents > MAX_AMOUNT * CENTS_PER_UNIT) return { error: 'amount_too_large' };
  return { amount: formatCents(cents) };
}

/** The exact total of each currency in `items`, ordered by currency code. */
export function sumByCurrency(items: Iterable<Money>): Money[] {
  const centsByCurrency = new Map<string, bigint>();
  for (const { amount, currency } of items) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0n) + convertToCents(amount));
  }
  return [...centsByCurrency]
    .map(([currency, cents]) => ({ amount: formatCents(cents), currency }))
    .sort((first, second) => first.currency.localeCompare(second.currency));
}
