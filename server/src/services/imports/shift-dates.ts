import type { Language } from '@shiftlark/domain/enums';
import {
  inferDateOrder,
  isAmbiguousDate,
  parseDateCandidates,
  type DateCandidates,
} from '@shiftlark/domain/imports/dates';
import { DATE_ORDERS, type DateOrder } from '@shiftlark/domain/imports/fields';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import type { ImportQuestion } from '@shiftlark/domain/schemas/imports';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { forEachWithYield } from '../../core/iteration';
import { translate } from '../../i18n/translate';
import type { ImportRecord } from './table';

export type ParseDate = (text: string) => LocalDate | undefined;

interface DateParser {
  parseDate: ParseDate;
  dateOrder: DateOrder | null;
  /** Set when a date can be read both ways and nothing settles the order. */
  question?: ImportQuestion;
}

function parseSupportedDates(text: string, currentYear: number): DateCandidates {
  const candidates = parseDateCandidates(text, currentYear);
  // Both candidates have the same year, which is what the schema limits.
  return dateSchema.safeParse(candidates.day_first ?? candidates.month_first).success
    ? candidates
    : {};
}

/** Settles one day and month order for the whole file. `chosenOrder` overrides the file's evidence. */
export async function createDateParser(
  records: readonly ImportRecord[],
  chosenOrder: DateOrder | undefined,
  currentYear: number,
  language: Language,
): Promise<DateParser> {
  const candidatesByText = new Map<string, DateCandidates>();
  function getCandidates(text = ''): DateCandidates {
    const candidates = candidatesByText.get(text) ?? parseSupportedDates(text, currentYear);
    candidatesByText.set(text, candidates);
    return candidates;
  }

  let ambiguousRecord: ImportRecord | undefined;
  await forEachWithYield(records, (record) => {
    if (isAmbiguousDate(getCandidates(record.cells.date))) ambiguousRecord ??= record;
  });
  const dateOrder = chosenOrder ?? inferDateOrder([...candidatesByText.values()]) ?? null;
  const parseDate: ParseDate = (text) => {
    const candidates = getCandidates(text);
    return dateOrder ? candidates[dateOrder] : (candidates.day_first ?? candidates.month_first);
  };
  if (dateOrder || !ambiguousRecord) return { parseDate, dateOrder };

  const { line, cells } = ambiguousRecord;
  const message = translate(language, 'imports.dateOrderQuestion', {
    line,
    value: cells.date ?? '',
  });
  const options = DATE_ORDERS.flatMap((order) => {
    const date = getCandidates(cells.date)[order];
    return date ? { dateOrder: order, date } : [];
  });
  return { parseDate, dateOrder, question: { type: 'date_order', message, line, options } };
}
