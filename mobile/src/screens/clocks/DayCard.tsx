import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ClockRow } from '../../components/clocks/ClockRow';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import type { ClockDay } from './clock-days';
import { DaySummary } from './DaySummary';

interface DayCardProps {
  memberId: string;
  day: ClockDay;
  isToday: boolean;
  /** Applies until the person toggles the card. */
  isExpandedByDefault: boolean;
}

function FixDayButton({
  memberId,
  day: { date, events },
}: Pick<DayCardProps, 'memberId' | 'day'>): ReactNode {
  const { t } = useTranslation();
  const isOwn = useMembership().member.id === memberId;
  // A sole admin supervises their own clocks.
  const canSupervise = !isOwn || events.some((clock) => clock.canVoid);
  const action = canSupervise
    ? {
        label: t('navigation.destinations.AddClock'),
        onPress: () => openScreen('AddClock', { memberId, date }),
      }
    : { label: t('clocks.askCorrection'), onPress: () => openScreen('NewCorrection', { date }) };
  return <Button {...action} variant="text" size="small" icon="create-outline" />;
}

/** A day's times and hours. It expands to the day's clocks and inconsistencies. */
export function DayCard({ memberId, day, isToday, isExpandedByDefault }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded = isExpandedByDefault, setIsExpanded] = useState<boolean>();
  return (
    <RowGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <DaySummary day={day} isToday={isToday} isExpanded={isExpanded} />
      </Touchable>
      {isExpanded && day.events.map((clock) => <ClockRow key={clock.id} clock={clock} />)}
      {isExpanded &&
        day.inconsistencies.map(({ id, kind, status }) => (
          <ListRow
            key={id}
            icon={status === 'open' ? 'warning' : 'archive'}
            tone={status === 'open' ? 'warning' : 'neutral'}
            title={t(`terms.inconsistencyKinds.${kind}`)}
            hint={t(`terms.inconsistencyStatuses.${status}`)}
            onPress={() => openScreen('InconsistencyDetail', { id })}
          />
        ))}
      {isExpanded && <FixDayButton memberId={memberId} day={day} />}
    </RowGroup>
  );
}
