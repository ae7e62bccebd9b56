import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { ICON_BY_REQUEST_TYPE } from './request-format';

export function RequestTags({ request }: { request: RequestRecord }): ReactNode {
  const { t } = useTranslation();
  const { type, attachments, hasPendingCancellation } = request;
  return (
    <Row gap="sm" isWrapping>
      <Pill
        isTag
        hue="requests"
        icon={ICON_BY_REQUEST_TYPE[type]}
        label={t(`terms.requestTypes.${type}`)}
      />
      {attachments.length > 0 && (
        <Pill
          isTag
          tone="neutral"
          icon="attach"
          label={t('requests.fileCount', { count: attachments.length })}
        />
      )}
      {hasPendingCancellation && (
        <Pill isTag tone="warning" label={t('requests.cancellationPending')} />
      )}
    </Row>
  );
}
