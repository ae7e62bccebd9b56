import { formatDateRange } from '@shiftlark/domain/format';
import type { RemovalSummary, RosterSummary } from '@shiftlark/domain/schemas/roster';
import type { DateRange } from '@shiftlark/domain/time/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconWell } from '../../../components/IconWell';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Column, Row } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLanguage } from '../../../hooks/useLanguage';
import { showToast } from '../../../services/feedback';
import { AdditionDetails, RemovalDetails } from './PreviewDetails';

export type BulkSummary = RosterSummary | RemovalSummary;

function countWrites(summary: BulkSummary): number {
  return 'removedCount' in summary
    ? summary.removedCount
    : summary.addedCount + summary.changedBreakCount;
}

interface PreviewSheetProps {
  range: DateRange;
  description?: string;
  summary: BulkSummary;
  /** Resolves to what was saved, which differs from `summary` if the roster has changed since. */
  onSave: () => Promise<BulkSummary>;
  onClose: () => void;
}

export function PreviewSheet({
  range,
  description,
  summary,
  onSave,
  onClose,
}: PreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isRemoval = 'removedCount' in summary;
  const kind = isRemoval ? 'removal' : 'addition';
  const hue = isRemoval ? 'negative' : 'schedule';
  const writeCount = countWrites(summary);
  const details = [
    summary.memberCount > 0 && t('schedule.people.count', { count: summary.memberCount }),
    formatDateRange(range, language),
  ].filter(Boolean);

  const {
    runAction: saveChange,
    isBusy,
    error,
  } = useAsyncAction(async () => {
    showToast(t(`schedule.preview.${kind}.done`, { count: countWrites(await onSave()) }));
  });

  const footer =
    writeCount === 0 ? (
      <Button variant="neutral" label={t('common.discard.cancel')} onPress={onClose} />
    ) : (
      <>
        <ErrorBanner error={error} onRetry={saveChange} />
        <Button
          hue={hue}
          label={t(`schedule.preview.${kind}.confirm`, { count: writeCount })}
          isBusy={isBusy}
          onPress={saveChange}
        />
      </>
    );

  return (
    <Sheet title={t('schedule.preview.title')} onClose={onClose} footer={footer}>
      <ScrollBody>
        <Row>
          <IconWell icon={isRemoval ? 'trash' : 'calendar'} hue={hue} size={56} />
          <Column isFlexible>
            <AppText variant="headline">
              {t(`schedule.preview.${kind}.headline`, {
                count: isRemoval ? summary.removedCount : summary.addedCount,
              })}
            </AppText>
            <AppText color="muted">{details.join(' · ')}</AppText>
            {description ? <AppText color="muted">{description}</AppText> : null}
          </Column>
        </Row>
        {isRemoval ? <RemovalDetails summary={summary} /> : <AdditionDetails summary={summary} />}
      </ScrollBody>
    </Sheet>
  );
}
