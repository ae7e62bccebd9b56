import { formatDuration, formatShiftTimes, formatTime } from '@shiftlark/domain/format';
import type { ListedInconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Stack';
import type { TextVariant } from '../../theme/typography';

/** What happened in plain words, such as "In at 09:25, 25 min after the start". */
export function Findings({
  item,
  variant,
}: {
  item: ListedInconsistency;
  variant?: TextVariant;
}): ReactNode {
  const { t } = useTranslation();
  if (item.findings.length === 0) return null;
  return (
    <Column gap="xs">
      {item.findings.map(({ clock, shift, deviationSeconds }, index) => (
        <AppText key={index} variant={variant}>
          {t(`inconsistencies.findings.${item.kind}`, {
            clock:
              clock &&
              t(`clocks.clockAt.${clock.type}`, { time: formatTime(clock.at, clock.timezone) }),
            shift: shift && formatShiftTimes(shift),
            duration: formatDuration(deviationSeconds ?? 0),
          })}
        </AppText>
      ))}
    </Column>
  );
}
