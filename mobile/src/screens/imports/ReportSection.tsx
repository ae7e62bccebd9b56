import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';

const COLLAPSED_ROW_COUNT = 5;

interface ReportSectionProps {
  title: string;
  rows: ReactNode[];
  /** The count in the whole file, of which a report lists the first rows only. */
  totalCount: number;
}

/** Renders nothing without rows. */
export function ReportSection({ title, rows, totalCount }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const canExpand = visibleRows.length < rows.length;
  return (
    <Section title={title}>
      <RowGroup>
        {visibleRows}
        {canExpand && (
          <Button
            variant="text"
            size="small"
            label={t('common.showMore')}
            accessibleName={`${t('common.showMore')}: ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {!canExpand && totalCount > rows.length && (
        <AppText variant="hint" color="muted" isCentered>
          {t('imports.unlisted', { number: totalCount - rows.length })}
        </AppText>
      )}
    </Section>
  );
}
