import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { ICON_BY_REQUEST_TYPE, useRequestSummary } from './request-format';
import type { FailedApproval } from './useBulkApproval';

function FailedApprovalRow({ request, message }: FailedApproval): ReactNode {
  const summary = useRequestSummary(request);
  return (
    <ListRow
      tone="danger"
      icon={ICON_BY_REQUEST_TYPE[request.type]}
      title={`${request.memberName} · ${summary}`}
      hint={message}
    />
  );
}

export function FailedApprovalsSheet({
  failures,
  onClose,
}: {
  failures: FailedApproval[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('requests.bulk.failed', { count: failures.length })} onClose={onClose}>
      <ScrollBody>
        <RowGroup>
          {failures.map((failure) => (
            <FailedApprovalRow key={failure.request.id} {...failure} />
          ))}
        </RowGroup>
      </ScrollBody>
    </Sheet>
  );
}
