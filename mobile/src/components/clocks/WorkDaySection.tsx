import { formatDate, formatDuration, formatShiftTimes } from '@shiftlark/domain/format';
import type { WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import type { Action } from '../Button';
import { DAY_MARKS } from '../calendar/day-marks';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { ClockRow } from './ClockRow';

/** One work day's shifts, leave, clocks and total. `day` is undefined when it has none of them. */
export function WorkDaySection({
  date,
  day,
  action,
}: {
  date: LocalDate;
  day: WorkDayRecord | undefined;
  action?: Action;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shifts = [], events = [], leaveType, workedSeconds = 0 } = day ?? {};
  return (
    <Section
      action={action}
      title={t('team.workDay', { date: formatDate(date, language, 'weekdayDayMonth') })}
    >
      <RowGroup>
        {shifts.map((shift) => (
          <ListRow
            key={shift.id}
            icon="calendar"
            hue="schedule"
            title={t('clocks.shift', { times: formatShiftTimes(shift) })}
          />
        ))}
        {leaveType ? (
          <ListRow {...DAY_MARKS[leaveType]} title={t(`terms.requestTypes.${leaveType}`)} />
        ) : null}
        {events.map((clock) => (
          <ClockRow key={clock.id} clock={clock} />
        ))}
        <ListRow
          icon="hourglass"
          tone="neutral"
          title={
            events.length > 0
              ? t('clocks.worked', { duration: formatDuration(workedSeconds) })
              : t('clocks.noClocks')
          }
        />
      </RowGroup>
    </Section>
  );
}
