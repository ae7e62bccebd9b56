import type { Language, RequestStatus, RequestType } from '@shiftlark/domain/enums';
import {
  capitalize,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatMoney,
} from '@shiftlark/domain/format';
import { getRequestRange } from '@shiftlark/domain/requests';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { IconName } from '../../components/Icon';
import type { Option } from '../../components/option';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { i18n } from '../../i18n/i18n';
import type { ToneName } from '../../theme/palettes';

export const ICON_BY_REQUEST_TYPE: Record<RequestType, IconName> = {
  absence: 'medkit',
  vacation: 'airplane',
  expense: 'receipt',
  allowance: 'wallet',
  justification: 'document-attach',
  other: 'chatbox-ellipses',
  correction: 'time',
  cancellation: 'arrow-undo',
};

export const TONE_BY_REQUEST_STATUS: Record<RequestStatus, ToneName> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function buildTypeOption(type: RequestType): Option<RequestType> {
  return {
    value: type,
    label: i18n.t(`terms.requestTypes.${type}`),
    icon: ICON_BY_REQUEST_TYPE[type],
  };
}

/** Cancelled leave keeps the status `approved`, but must not read as approved. */
export function getStatusDisplay({ status, cancelledAt }: RequestRecord): {
  label: string;
  tone: ToneName;
} {
  if (cancelledAt) return { label: i18n.t('requests.cancelled'), tone: 'neutral' };
  return { label: i18n.t(`terms.requestStatuses.${status}`), tone: TONE_BY_REQUEST_STATUS[status] };
}

function formatCorrection(request: RequestRecord, timezone: string, language: Language): string {
  const formatClock = (clock: NonNullable<RequestRecord['wrongClock']>): string =>
    i18n.t(`requests.correction.${clock.type}`, {
      time: formatDateTime(clock.at, clock.timezone, language),
    });
  const { clockType: type, clockAt: at, wrongClock } = request;
  const newClock = type && at && formatClock({ type, at, timezone });
  if (!wrongClock) return i18n.t('requests.correction.add', { newClock });
  const oldClock = formatClock(wrongClock);
  return newClock
    ? i18n.t('requests.correction.replace', { oldClock, newClock })
    : i18n.t('requests.correction.remove', { oldClock });
}

/** What `request` asks for, in one line: its amount, dates, clock change or reason. */
export function useRequestSummary(request: RequestRecord): string {
  const language = useLanguage();
  const { timezone } = useMembership().company;
  const { type, amount, currency } = request;
  if (amount && currency) return formatMoney(amount, currency, language);
  if (type === 'correction') return formatCorrection(request, timezone, language);
  if (type === 'other') return request.reason;
  const range = getRequestRange(request);
  const dates = formatDateRange(range, language);
  return range.from === range.to
    ? `${capitalize(formatDate(range.from, language, 'weekday'))}, ${dates}`
    : dates;
}
