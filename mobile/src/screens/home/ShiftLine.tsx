import type { TimedShift } from '@shiftlark/domain/attendance/timeline';
import { formatDate, formatShiftTimes } from '@shiftlark/domain/format';
import { addDays } from '@shiftlark/domain/time/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layoutStyles, Row } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow, useToday } from '../../hooks/useNow';
import { useHue } from '../../theme/theme';

/** `shift` is the one in progress, else the next one. */
export function ShiftLine({ shift }: { shift: TimedShift | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const today = useToday();
  const hue = useHue('schedule');

  function describeShift(): string {
    if (!shift) return t('home.shift.none');
    const times = formatShiftTimes(shift);
    if (shift.startTime <= now) return t('home.shift.now', { times });
    if (shift.date === today) return t('home.shift.today', { times });
    if (shift.date === addDays(today, 1)) return t('home.shift.tomorrow', { times });
    return t('home.shift.later', {
      times,
      date: formatDate(shift.date, language, 'weekdayDayMonth'),
    });
  }

  return (
    <Row gap="sm">
      <Icon name="calendar" size={18} color={hue.text} />
      <AppText variant="row" color="label" style={layoutStyles.flexible}>
        {describeShift()}
      </AppText>
    </Row>
  );
}
