import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Stack';
import { SelectableCard, SelectionMark } from '../../components/selection/SelectableCard';
import { Touchable } from '../../components/Touchable';
import { openScreen } from '../../navigation/navigate';
import { getHue } from '../../theme/hues';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { ApprovalCardContent } from './ApprovalCardContent';
import { DecisionButtons } from './DecisionButtons';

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
  const { id, memberName } = request;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openScreen('RequestDetail', { id })}>
        <ApprovalCardContent request={request} />
      </Touchable>
      {request.canDecide && (
        <Row gap="sm" isWrapping>
          <DecisionButtons request={request} onReject={() => onReject(request)} />
        </Row>
      )}
      <View style={styles.replyButton}>
        <IconButton
          icon="chatbubble-outline"
          label={t('requests.decision.replyTo', { name: memberName })}
          onPress={() => openScreen('RequestDetail', { id, focus: 'reply' })}
        />
      </View>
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
      <ApprovalCardContent
        request={request}
        selectionMark={<SelectionMark isSelected={isSelected} />}
      />
    </SelectableCard>
  );
});

const useStyles = createThemedStyles(({ colors, tones, scheme }) => ({
  card: {
    padding: spacing.md,
    backgroundColor: scheme === 'light' ? getHue('inconsistencies', scheme).fill : colors.card,
    borderColor: tones.warning.fill,
  },
  replyButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.button,
    backgroundColor: scheme === 'light' ? colors.card : colors.sunken,
  },
}));
