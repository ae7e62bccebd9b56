import { normalizeSearchText } from '@shiftlark/domain/search';
import type { Selection } from '../timesheets/selection';

const MAX_SUBJECT_LENGTH = 40;

/** The member's name if there is one member, else their team's if they share one, else the company's. */
function getSubjectName({ company, members }: Selection): string {
  const [first] = members;
  if (first && members.length === 1) return first.displayName;
  const isOneTeam = members.every(({ teamName }) => teamName === first?.teamName);
  return (isOneTeam && first?.teamName) || company.name;
}

/** A name without extension, in ASCII, such as "payroll-by-day_kitchen_2026-10-01_2026-10-31". */
export function getExportBaseName(prefix: string, selection: Selection): string {
  const words = normalizeSearchText(getSubjectName(selection)).match(/[a-z0-9]+/g);
  const subject = words?.join('-').slice(0, MAX_SUBJECT_LENGTH);
  return [prefix, subject, selection.range.from, selection.range.to].filter(Boolean).join('_');
}
