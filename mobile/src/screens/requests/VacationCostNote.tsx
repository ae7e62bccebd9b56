import { formatNumber } from '@shiftlark/domain/format';
import type { VacationCost } from '@shiftlark/domain/schemas/vacation-balance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useLanguage } from '../../hooks/useLanguage';

/** One note for each year that the vacation touches. A year without an allowance has none. */
export function VacationCostNote({ cost }: { cost: VacationCost | null | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return cost?.years.map(({ year, costDays, leftDays }) => {
    if (leftDays === null) return null;
    const isOverAllowance = leftDays < 0;
    const count = Math.abs(leftDays);
    const balanceText = t(isOverAllowance ? 'requests.cost.over' : 'requests.cost.left', {
      count,
      days: formatNumber(count, language),
      year,
    });
    return (
      <Banner
        key={year}
        tone={isOverAllowance ? 'warning' : 'info'}
        message={`${t('requests.cost.days', { count: costDays })} ${balanceText}`}
      />
    );
  });
}
