import type { DocumentSummary } from '@shiftlark/domain/schemas/documents';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { openScreen } from '../../navigation/navigate';

/** A member with their document counts. It opens their documents. */
export const DocumentSummaryCard = memo(function DocumentSummaryCard({
  summary,
}: {
  summary: DocumentSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { memberId, memberName, teamName, documentCount, expiredCount, expiringCount } = summary;
  const countText =
    documentCount > 0
      ? t('records.documents.count', { count: documentCount })
      : t('records.documents.emptyTitle');
  return (
    <Card onPress={() => openScreen('Documents', { memberId })}>
      <CardHeading
        leading={<Avatar name={memberName} />}
        title={memberName}
        hint={teamName ? `${teamName} · ${countText}` : countText}
      />
      {expiredCount + expiringCount > 0 && (
        <Row gap="sm" isWrapping>
          {expiredCount > 0 && (
            <Pill
              tone="danger"
              label={t('records.documents.expiredCount', { count: expiredCount })}
            />
          )}
          {expiringCount > 0 && (
            <Pill
              tone="warning"
              label={t('records.documents.expiringCount', { count: expiringCount })}
            />
          )}
        </Row>
      )}
    </Card>
  );
});
