import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import type { ClockEntry } from '../../services/clocks/clock-entry';

interface FixClocksButtonProps {
  memberId: string;
  clocks: readonly ClockEntry[];
  /** Without it, the button is for a day that is not listed. */
  date?: LocalDate;
}

/** Opens Add clock for a supervisor, and a correction request for anyone else. */
export function FixClocksButton({ memberId, clocks, date }: FixClocksButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useMembership().member.id === memberId;
  // A sole admin supervises their own clocks.
  const canSupervise = !isOwn || clocks.some((clock) => clock.canVoid);
  const dayLabel = t(canSupervise ? 'navigation.destinations.AddClock' : 'clocks.askCorrection');

  function openForm(): void {
    if (canSupervise) openScreen('AddClock', { memberId, ...(date && { date }) });
    else openScreen('NewCorrection', date ? { date } : undefined);
  }

  return (
    <Button
      variant="text"
      size="small"
      icon={date ? 'create-outline' : 'add'}
      label={date ? dayLabel : t('clocks.addMissingDay')}
      onPress={openForm}
    />
  );
}
