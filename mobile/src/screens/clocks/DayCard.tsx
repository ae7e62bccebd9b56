import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ClockRow } from '../../components/clocks/ClockRow';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { openScreen } from '../../navigation/navigate';
import type { ClockDay } from './clock-days';
import { DaySummary } from './DaySummary';
import { FixClocksButton } from './FixClocksButton';

interface DayCardProps {
  memberId: string;
  day: ClockDay;
  isToday: boolean;
  /** Applies until the person toggles the card. */
  isExpandedByDefault: boolean;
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
      {isExpanded && <FixClocksButton memberId={memberId} clocks={day.events} date={day.date} />}
    </RowGroup>
  );
}
