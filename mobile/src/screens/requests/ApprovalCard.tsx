import { formatDateTime } from '@shiftlark/domain/format';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Stack';
import { SelectableCard, SelectionMark } from '../../components/selection/SelectableCard';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import { getHue } from '../../theme/hues';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { DecisionButtons } from './DecisionButtons';
import { useRequestSummary } from './request-format';
import { RequestTags } from './RequestTags';
import { VacationCostNote } from './VacationCostNote';

function CardContent({
  request,
  trailing,
}: {
  request: RequestRecord;
  trailing: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const summary = useRequestSummary(request);
  const sentAt = formatDateTime(request.createdAt, useMembership().company.timezone, useLanguage());
  return (
    <>
      <Row>
        <Avatar name={request.memberName} tone="warning" />
        <Column isFlexible>
          <AppText variant="cardTitle">{request.memberName}</AppText>
          <AppText variant="hint" color="mutedOnFill">
            {[request.teamName, sentAt].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        {trailing}
      </Row>
      <Column gap="sm" style={styles.details}>
        <RequestTags request={request} />
        <Column>
          {request.type !== 'other' && <AppText variant="cardTitle">{summary}</AppText>}
          {request.reason !== '' && (
            <AppText color="label" numberOfLines={3}>
              {request.reason}
            </AppText>
          )}
        </Column>
        <VacationCostNote cost={request.vacationCost} />
      </Column>
    </>
  );
}

interface ApprovalCardProps {
  request: RequestRecord;
  onReject: (request: RequestRecord) => void;
}

export const ApprovalCard = memo(function ApprovalCard({
  request,
  onReject,
}: ApprovalCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { id, memberName } = request;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openScreen('RequestDetail', { id })} style={styles.content}>
        <CardContent
          request={request}
          trailing={<Icon name="chevron-forward" size={18} color={colors.mutedOnFill} />}
        />
      </Touchable>
      <Row gap="sm" isWrapping>
        {request.canDecide && (
          <DecisionButtons request={request} onReject={() => onReject(request)} />
        )}
        <IconButton
          variant="sunken"
          icon="chatbubble-outline"
          label={t('requests.decision.replyTo', { name: memberName })}
          onPress={() => openScreen('RequestDetail', { id, focus: 'reply' })}
        />
      </Row>
    </Card>
  );
});

interface SelectableApprovalCardProps {
  request: RequestRecord;
  isSelected: boolean;
  onToggle: (requestId: string) => void;
}

export const SelectableApprovalCard = memo(function SelectableApprovalCard({
  request,
  isSelected,
  onToggle,
}: SelectableApprovalCardProps): ReactNode {
  const styles = useStyles();
  return (
    <SelectableCard
      isSelected={isSelected}
      onToggle={() => onToggle(request.id)}
      style={styles.card}
    >
      <CardContent request={request} trailing={<SelectionMark isSelected={isSelected} />} />
    </SelectableCard>
  );
});

const useStyles = createThemedStyles(({ colors, tones, scheme }) => ({
  card: {
    padding: spacing.md,
    backgroundColor: getHue('inconsistencies', scheme).fill,
    borderColor: tones.warning.fill,
  },
  content: { gap: spacing.md },
  details: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.card },
}));
