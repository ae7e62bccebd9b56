import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApproveRequestMutation } from '../../api/requests';
import { Button } from '../../components/Button';
import { showErrorToast, showHapticToast } from '../../services/feedback';

const DOUBLE_TAP_INTERVAL_MS = 400;

// Shared by every card: the next card moves under the finger as soon as one is approved.
let lastTapTime = -Infinity;

function detectDoubleTap(): boolean {
  const previousTapTime = lastTapTime;
  lastTapTime = performance.now();
  return lastTapTime - previousTapTime < DOUBLE_TAP_INTERVAL_MS;
}

interface DecisionButtonsProps {
  request: RequestRecord;
  onReject: () => void;
}

/** Reject and Approve, for a wrapping `Row`. */
export function DecisionButtons({ request, onReject }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const [approveRequest, { isLoading, isSuccess }] = useApproveRequestMutation();
  // The buttons stay on screen until the request is refetched.
  const isBusy = isLoading || isSuccess;
  const subject = `${t(`terms.requestTypes.${request.type}`)}, ${request.memberName}`;

  async function handleApprove(): Promise<void> {
    if (detectDoubleTap()) return;
    const { error } = await approveRequest(request.id);
    if (error) return showErrorToast(error);
    showHapticToast(t('requests.decision.approved', { name: request.memberName }));
  }

  return (
    <>
      <Button
        variant="tinted"
        size="small"
        hue="negative"
        icon="close-circle"
        label={t('requests.decision.reject')}
        accessibleName={`${t('requests.decision.reject')}: ${subject}`}
        isDisabled={isBusy}
        onPress={onReject}
        style={styles.button}
      />
      <Button
        size="small"
        hue="schedule"
        icon="checkmark-circle"
        label={t('requests.decision.approve')}
        accessibleName={`${t('requests.decision.approve')}: ${subject}`}
        isBusy={isBusy}
        onPress={handleApprove}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
