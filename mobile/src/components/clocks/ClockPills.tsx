import { hasRole } from '@shiftlark/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import type { ToneName } from '../../theme/palettes';
import { Row } from '../layout/Stack';
import { Pill } from '../Pill';

export interface Status {
  label: string;
  tone: ToneName;
}

/** The statuses of `clocks`, each once, then `otherStatuses`. Only managers see the marks. */
export function ClockPills({
  clocks,
  otherStatuses = [],
}: {
  clocks: readonly ClockEntry[];
  otherStatuses?: Status[];
}): ReactNode {
  const { t } = useTranslation();
  const isManager = hasRole(useMembership().member, 'manager');

  function listStatuses(clock: ClockEntry): Status[] {
    if (clock.syncState === 'pending') return [{ label: t('clocks.pendingSync'), tone: 'warning' }];
    if (clock.syncState === 'parked')
      return [{ label: t('clocks.needsAttention'), tone: 'danger' }];
    if (clock.voidedAt) return [{ label: t('clocks.voided'), tone: 'neutral' }];
    if (clock.source === 'manual') return [{ label: t('clocks.manual'), tone: 'info' }];
    if (!isManager || !clock.marks) return [];
    return clock.marks.map((mark) => ({
      label: t(`terms.clockMarks.${mark}`),
      tone: clock.needsConfirmation && mark !== 'synced_later' ? 'warning' : 'neutral',
    }));
  }

  const statuses = [...clocks.flatMap(listStatuses), ...otherStatuses];
  const statusByKey = new Map(statuses.map((status) => [status.tone + status.label, status]));
  if (statuses.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {[...statusByKey].map(([key, status]) => (
        <Pill key={key} {...status} />
      ))}
    </Row>
  );
}
