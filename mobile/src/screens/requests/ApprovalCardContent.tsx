import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chevron } from '../../components/Chevron';
import { Column, Row } from '../../components/layout/Stack';
import { useCompanyTime } from '../../hooks/useCompanyTime';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useRequestSummary } from './request-format';
import { RequestTags } from './RequestTags';
import { VacationCostNote } from './VacationCostNote';

interface ApprovalCardContentProps {
  request: RequestRecord;
  /** Without it, the top right corner stays free for the Reply button. */
  selectionMark?: ReactNode;
}

export function ApprovalCardContent({
  request,
  selectionMark,
}: ApprovalCardContentProps): ReactNode {
  const styles = useStyles();
  const { formatCompanyDateTime } = useCompanyTime();
  const summary = useRequestSummary(request);
  const sentAt = formatCompanyDateTime(request.createdAt);
  return (
    <Column gap="md">
      <Row>
        <Avatar name={request.memberName} tone="warning" />
        <Column isFlexible>
          <AppText variant="cardTitle">{request.memberName}</AppText>
          <AppText variant="hint" color="mutedOnFill">
            {[request.teamName, sentAt].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <View style={styles.corner}>{selectionMark}</View>
      </Row>
      <Column gap="sm" style={styles.details}>
        <Row gap="xs">
          <Column gap="sm" isFlexible>
            <RequestTags request={request} />
            <Column>
              {request.type !== 'other' && <AppText variant="cardTitle">{summary}</AppText>}
              {request.reason !== '' && (
                <AppText color="label" numberOfLines={3}>
                  {request.reason}
                </AppText>
              )}
            </Column>
          </Column>
          {!selectionMark && <Chevron />}
        </Row>
        <VacationCostNote cost={request.vacationCost} />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  corner: { width: sizes.touchTarget - spacing.sm, alignItems: 'center' },
  details: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: scheme === 'light' ? colors.card : colors.page,
  },
}));
