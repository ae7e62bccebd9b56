import { hasRole } from '@shiftlark/domain/access';
import { formatDate, formatDateTime } from '@shiftlark/domain/format';
import type { Instant } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { DetailRow, ListRow } from '../../components/ListRow';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import type { ClockEntry } from '../../services/clocks/clock-entry';

/** About one meter. */
const COORDINATE_DECIMAL_COUNT = 5;

function describeLocation(clock: ClockEntry, t: TFunction): string {
  const { lat, lng, accuracyM } = clock;
  if (typeof lat === 'number' && typeof lng === 'number') {
    const coordinates = [lat, lng]
      .map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT))
      .join(', ');
    return accuracyM ? `${coordinates} (±${Math.round(accuracyM)} m)` : coordinates;
  }
  if (clock.isLocationMissing === false) return t('clocks.detail.locationErased');
  return t('terms.inconsistencyKinds.location_missing');
}

/** Where, how and by whom a clock was made, and what has happened to it since. */
export function ClockFacts({ clock }: { clock: ClockEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isManager = hasRole(useMembership().member, 'manager');
  const { timezone, workDate, reason, createdAt, voidedAt, voidReason, confirmedAt } = clock;
  const isSelfClock = clock.source === 'self';
  const formatInstant = (instant: Instant): string => formatDateTime(instant, timezone, language);

  return (
    <RowGroup>
      {voidedAt && voidReason ? (
        <DetailRow
          icon="close-circle"
          label={`${t('clocks.voidedBy', { name: clock.voidedByName })} · ${formatInstant(voidedAt)}`}
          value={voidReason}
        />
      ) : null}
      {createdAt && reason ? (
        <DetailRow
          icon="create"
          label={`${t('clocks.addedBy', { name: clock.createdByName })} · ${formatInstant(createdAt)}`}
          value={reason}
        />
      ) : null}
      {isManager &&
        clock.marks?.map((mark) => (
          <ListRow
            key={mark}
            icon="flag"
            tone={clock.needsConfirmation ? 'warning' : 'neutral'}
            title={t(`terms.clockMarks.${mark}`)}
            hint={t(`clocks.detail.markHints.${mark}`)}
          />
        ))}
      {confirmedAt ? (
        <DetailRow
          icon="checkmark-circle"
          label={t('clocks.detail.confirmedBy', { name: clock.confirmedByName })}
          value={formatInstant(confirmedAt)}
        />
      ) : null}
      {workDate && workDate !== toLocalDate(Date.parse(clock.at), timezone) ? (
        <DetailRow
          icon="moon"
          label={t('clocks.detail.workDay')}
          value={formatDate(workDate, language, 'full')}
        />
      ) : null}
      {isSelfClock && (
        <DetailRow
          icon="location"
          label={t('clocks.detail.location')}
          value={describeLocation(clock, t)}
        />
      )}
      {isSelfClock && (
        <DetailRow
          icon="phone-portrait"
          label={t('clocks.detail.source')}
          value={t('clocks.detail.selfSource')}
        />
      )}
      {isSelfClock && createdAt ? (
        <DetailRow
          icon="cloud-done"
          label={t('clocks.detail.received')}
          value={formatInstant(createdAt)}
        />
      ) : null}
    </RowGroup>
  );
}
