import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGetRequestQuery } from '../../api/requests';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/layout/Stack';
import { spacing } from '../../theme/metrics';
import { DecisionButtons } from '../requests/DecisionButtons';
import { RejectDialog } from '../requests/RejectDialog';
import { useRequestSummary } from '../requests/request-format';

function RequestSummary({ request }: { request: RequestRecord }): ReactNode {
  return (
    <AppText variant="cardTitle" numberOfLines={3}>
      {useRequestSummary(request)}
    </AppText>
  );
}

interface BannerActionsProps {
  requestId: string;
  isRejecting: boolean;
  onRejectingChange: (isRejecting: boolean) => void;
  /** Called once the request is no longer pending, whoever acted. */
  onRequestClosed: () => void;
}

/** The dates or amount of a new request, with Approve and Reject. */
export function BannerActions({
  requestId,
  isRejecting,
  onRejectingChange,
  onRequestClosed,
}: BannerActionsProps): ReactNode {
  const { data: request } = useGetRequestQuery(requestId);
  const isClosed = request !== undefined && request.status !== 'pending';

  useEffect(() => {
    // An open dialog stays, so that its submit can say who decided first.
    if (isClosed && !isRejecting) onRequestClosed();
  }, [isClosed, isRejecting, onRequestClosed]);

  if (!request) return null;
  return (
    <Column gap="sm" style={styles.container}>
      <RequestSummary request={request} />
      {request.canDecide && (
        <Row gap="sm" isWrapping>
          <DecisionButtons request={request} onReject={() => onRejectingChange(true)} />
        </Row>
      )}
      {isRejecting && <RejectDialog request={request} onClose={() => onRejectingChange(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.md, paddingTop: 0 } });
