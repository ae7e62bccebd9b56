import {
  AUDIT_FIELD_TYPES,
  type AuditChange,
  type AuditEntityType,
  type AuditValue,
  type AuditValueType,
} from '@shiftlark/domain/audit';
import {
  INCONSISTENCY_STATUSES,
  type ClockType,
  type Language,
  type Module,
  type RequestStatus,
  type RequestType,
  type Role,
} from '@shiftlark/domain/enums';
import { formatDate, formatDateTime, formatDuration, formatNumber } from '@shiftlark/domain/format';
import type { AuditEntry } from '@shiftlark/domain/schemas/audit-entries';
import { addDays } from '@shiftlark/domain/time/dates';
import { formatTimezoneName } from '../../components/TimezoneNote';
import { i18n } from '../../i18n/i18n';

/** Any Sunday: adding an ISO weekday to it gives a date on that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';

export interface FormatContext {
  language: Language;
  timezone: string;
}

/** One line of an entry. `from` and `to` are absent where the line has no such value. */
export interface AuditLine {
  label: string;
  from?: string;
  to?: string;
}

type Formatter = (value: string, context: FormatContext) => string;

function formatStatus(value: string): string {
  const status = INCONSISTENCY_STATUSES.find((candidate) => candidate === value);
  return i18n.t(
    status
      ? `terms.inconsistencyStatuses.${status}`
      : `terms.requestStatuses.${value as RequestStatus}`,
  );
}

const FORMATTERS: Record<AuditValueType, Formatter> = {
  text: (value) => value,
  boolean: (value) => i18n.t(value === 'true' ? 'audit.values.yes' : 'audit.values.no'),
  date: (value, { language }) => formatDate(value, language),
  instant: (value, { language, timezone }) => formatDateTime(value, timezone, language),
  days: (value, { language }) =>
    i18n.t('audit.values.days', {
      count: Math.abs(Number(value)),
      days: formatNumber(Number(value), language),
    }),
  minutes: (value) => formatDuration(Number(value) * 60),
  percent: (value) => `${value}%`,
  timezone: formatTimezoneName,
  weekday: (value, { language }) =>
    formatDate(addDays(REFERENCE_SUNDAY, Number(value)), language, 'weekday'),
  module: (value) => i18n.t(`terms.modules.${value as Module}`),
  role: (value) => i18n.t(`terms.roles.${value as Role}`),
  clockType: (value) => i18n.t(`terms.clockTypes.${value as ClockType}`),
  status: formatStatus,
  // A LocalDate, a space, then the shift's times.
  shift: (value, { language }) => value.replace(/^\S+/, (date) => `${formatDate(date, language)},`),
};

/** The entity types whose `entityLabel` is not plain text. */
const LABEL_FORMATTERS: Partial<Record<AuditEntityType, Formatter>> = {
  shift: FORMATTERS.date,
  inconsistency: FORMATTERS.date,
  clock: FORMATTERS.instant,
  request: (value) => i18n.t(`terms.requestTypes.${value as RequestType}`),
};

/** Whose record it is and which one, as in "Eva Pinto · 6 Oct 2026". */
export function formatAuditSubject(
  { entityType, entityLabel, memberName }: AuditEntry,
  context: FormatContext,
): string {
  const formatLabel = LABEL_FORMATTERS[entityType] ?? FORMATTERS.text;
  const label = entityLabel && entityLabel !== memberName && formatLabel(entityLabel, context);
  return [memberName, label].filter(Boolean).join(' · ');
}

function formatChange({ field, from, to }: AuditChange, context: FormatContext): AuditLine[] {
  const type = AUDIT_FIELD_TYPES[field];
  const formatItems = (value: AuditValue): string[] =>
    [value ?? []].flat().map((item) => FORMATTERS[type](String(item), context));
  const oldItems = formatItems(from);
  const newItems = formatItems(to);

  // Comparing two lists of seven modules by eye is hard, so each switched module gets a line.
  if (type === 'module' && from !== null) {
    const [on, off] = [i18n.t('audit.values.on'), i18n.t('audit.values.off')];
    return [
      ...oldItems
        .filter((name) => !newItems.includes(name))
        .map((label) => ({ label, from: on, to: off })),
      ...newItems
        .filter((name) => !oldItems.includes(name))
        .map((label) => ({ label, from: off, to: on })),
    ];
  }
  const joinItems = (items: string[]): string | undefined =>
    items.join(type === 'shift' ? '\n' : ', ') || undefined;
  return [
    { label: i18n.t(`audit.fields.${field}`), from: joinItems(oldItems), to: joinItems(newItems) },
  ];
}

export function formatAuditLines({ changes }: AuditEntry, context: FormatContext): AuditLine[] {
  return changes
    .flatMap((change) => formatChange(change, context))
    .filter(({ from, to }) => from || to);
}
