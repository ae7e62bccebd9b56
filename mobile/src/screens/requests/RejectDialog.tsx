import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRejectRequestMutation } from '../../api/requests';
import { ReasonDialog } from '../../components/overlays/ReasonDialog';
import { showHapticToast } from '../../services/feedback';

interface RejectDialogProps {
  request: Pick<RequestRecord, 'id' | 'memberName'>;
  onClose: () => void;
}

/** Mount it outside the request's card, so that it stays open if someone else decides first. */
export function RejectDialog({ request, onClose }: RejectDialogProps): ReactNode {
  const { t } = useTranslation();
  const [rejectRequest] = useRejectRequestMutation();
  const name = request.memberName;

  async function submitRejection(reason: string): Promise<void> {
    await rejectRequest({ id: request.id, reason }).unwrap();
    showHapticToast(t('requests.decision.rejected', { name }));
  }

  return (
    <ReasonDialog
      isDestructive
      icon="close"
      title={t('requests.decision.rejectTitle')}
      message={t('requests.decision.rejectMessage', { name })}
      fieldLabel={t('common.reason')}
      confirmLabel={t('requests.decision.reject')}
      onSubmit={submitRejection}
      onClose={onClose}
    />
  );
}
