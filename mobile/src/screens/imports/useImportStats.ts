import { formatNumber } from '@shiftlark/domain/format';
import type { ImportReport } from '@shiftlark/domain/schemas/imports';
import { useTranslation } from 'react-i18next';
import type { Stat } from '../../components/layout/StatStrip';
import { useLanguage } from '../../hooks/useLanguage';

/** The header's figures. They are blank while `counts` is undefined. */
export function useImportStats(counts: ImportReport['counts'] | undefined): Stat[] {
  const { t } = useTranslation();
  const language = useLanguage();
  return (['added', 'changed', 'unchanged', 'errors'] as const).map((name) => ({
    label: t(`imports.counts.${name}`),
    value: counts && formatNumber(counts[name], language),
  }));
}
