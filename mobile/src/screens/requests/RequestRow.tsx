import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { openScreen } from '../../navigation/navigate';
import { radii, spacing } from '../../theme/metrics';
import { TONE_ACCENTS } from '../../theme/palettes';
import { getStatusDisplay, useRequestSummary } from './request-format';
import { RequestTags } from './RequestTags';

interface RequestRowProps {
  request: RequestRecord;
  /** For a list of several people's requests. */
  hasMemberName?: boolean;
}

export const RequestRow = memo(function RequestRow({
  request,
  hasMemberName,
}: RequestRowProps): ReactNode {
  const summary = useRequestSummary(request);
  const status = getStatusDisplay(request);
  const hasSeparateReason = request.reason !== '' && request.reason !== summary;

  return (
    <Card onPress={() => openScreen('RequestDetail', { id: request.id })} style={styles.card}>
      <View style={[styles.bar, { backgroundColor: TONE_ACCENTS[status.tone] }]} />
      <Column gap="sm" isFlexible>
        <Column>
          <Row gap="sm" style={styles.titleRow}>
            <AppText variant="cardTitle" numberOfLines={4} style={layoutStyles.flexible}>
              {hasMemberName ? request.memberName : summary}
            </AppText>
            <Pill {...status} />
          </Row>
          {hasMemberName && (
            <AppText variant="row" color="label" numberOfLines={3}>
              {summary}
            </AppText>
          )}
          {hasSeparateReason && (
            <AppText color="muted" numberOfLines={1}>
              {request.reason}
            </AppText>
          )}
        </Column>
        <RequestTags request={request} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: spacing.md },
  bar: { width: 4, borderRadius: radii.full },
  titleRow: { alignItems: 'flex-start' },
});
