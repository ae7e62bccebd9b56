import { formatDate, formatDateRange } from '@shiftlark/domain/format';
import {
  FULL_ALLOCATION_PERCENT,
  type AllocationPeak,
  type AllocationPeriod,
  type AllocationStatus,
} from '@shiftlark/domain/records/allocations';
import type { Allocation } from '@shiftlark/domain/schemas/allocations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Column, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { useLanguage } from '../../hooks/useLanguage';
import type { ToneName } from '../../theme/palettes';

const TONE_BY_STATUS: Record<AllocationStatus, ToneName> = {
  current: 'success',
  upcoming: 'info',
  ended: 'neutral',
};

export function usePeriodFormatter(): (period: AllocationPeriod) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ from, to }) =>
    to
      ? formatDateRange({ from, to }, language)
      : t('records.allocations.openEnded', { date: formatDate(from, language) });
}

export function AllocationStatusPill({ status }: { status: AllocationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={TONE_BY_STATUS[status]} label={t(`terms.allocationStatuses.${status}`)} />;
}

export function AllocationBar({ allocation }: { allocation: Allocation }): ReactNode {
  const { t } = useTranslation();
  const { percent, status } = allocation;
  return (
    <Row>
      <Column isFlexible>
        <ProgressBar
          fraction={percent / FULL_ALLOCATION_PERCENT}
          label={t('records.allocations.share')}
          tone={status === 'ended' ? 'neutral' : undefined}
        />
      </Column>
      <AppText variant="cardTitle" isTabular>
        {t('records.allocations.percentValue', { percent })}
      </AppText>
    </Row>
  );
}

/** Renders nothing unless `peak` is above 100%. */
export function OverallocationBanner({ peak }: { peak: AllocationPeak }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!peak.isOverallocated) return null;
  const date = formatDate(peak.date, language);
  return (
    <Banner
      tone="warning"
      message={t('terms.overallocationWarning', { percent: peak.percent, date })}
    />
  );
}
