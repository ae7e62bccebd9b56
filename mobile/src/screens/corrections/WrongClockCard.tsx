import { formatInstantDate, formatTime } from '@shiftlark/domain/format';
import type { ClockDetail } from '@shiftlark/domain/schemas/clock-events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { APPEARANCE_BY_CLOCK_TYPE } from '../../components/clocks/clock-appearance';
import { ListRow } from '../../components/ListRow';
import { useLanguage } from '../../hooks/useLanguage';

export function WrongClockCard({
  clock: { type, at, timezone },
}: {
  clock: ClockDetail;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        {...APPEARANCE_BY_CLOCK_TYPE[type]}
        title={t(`clocks.clockAt.${type}`, { time: formatTime(at, timezone) })}
        hint={formatInstantDate(at, timezone, useLanguage(), 'full')}
      />
    </RowGroup>
  );
}
