import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWithdrawRequestMutation } from '../../api/requests';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Stack';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { openScreen } from '../../navigation/navigate';
import { showToast } from '../../services/feedback';
import { DecisionButtons } from './DecisionButtons';
import { RejectDialog } from './RejectDialog';
import { ICON_BY_REQUEST_TYPE } from './request-format';

/** The buttons that the request's `can*` flags allow. */
export function RequestActions({ request }: { request: RequestRecord }): ReactNode {
  const { t } = useTranslation();
  const [withdrawRequest] = useWithdrawRequestMutation();
  const [openDialog, setOpenDialog] = useState<'reject' | 'withdraw'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const { id, canDecide, canJustify, canCancel, canWithdraw } = request;

  async function handleWithdraw(): Promise<void> {
    await withdrawRequest(id).unwrap();
    showToast(t('requests.withdraw.done'));
  }

  function renderLinkedFormButton(type: 'justification' | 'cancellation'): ReactNode {
    return (
      <Button
        size="small"
        variant={type === 'justification' ? 'tinted' : 'neutral'}
        icon={ICON_BY_REQUEST_TYPE[type]}
        label={t(`requests.detail.start.${type}`)}
        onPress={() => openScreen('NewRequest', { type, linkedRequestId: id })}
        style={styles.button}
      />
    );
  }

  return (
    <>
      {(canDecide || canJustify || canCancel || canWithdraw) && (
        <Row gap="sm" isWrapping>
          {canDecide && (
            <DecisionButtons request={request} onReject={() => setOpenDialog('reject')} />
          )}
          {canJustify && renderLinkedFormButton('justification')}
          {canCancel && renderLinkedFormButton('cancellation')}
          {canWithdraw && (
            <Button
              size="small"
              variant="neutral"
              icon="arrow-undo"
              label={t('requests.withdraw.action')}
              onPress={() => setOpenDialog('withdraw')}
              style={styles.button}
            />
          )}
        </Row>
      )}
      {openDialog === 'reject' && <RejectDialog request={request} onClose={closeDialog} />}
      {openDialog === 'withdraw' && (
        <ConfirmDialog
          isDestructive
          icon="arrow-undo"
          title={t('requests.withdraw.title')}
          message={t('requests.withdraw.message')}
          confirmLabel={t('requests.withdraw.action')}
          onConfirm={handleWithdraw}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
