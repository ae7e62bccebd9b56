import { formatAlertTitle } from '@shiftlark/domain/alerts/titles';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AlertDisc } from './AlertDisc';
import type { AlertActions } from './useAlertActions';

interface AlertRowProps {
  alert: AlertRecord;
  hint: string;
  actions: AlertActions;
}

export const AlertRow = memo(function AlertRow({ alert, hint, actions }: AlertRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = formatAlertTitle(alert, useLanguage());
  const isUnread = !alert.read;

  return (
    <Card style={[layoutStyles.row, styles.card]}>
      {isUnread && <View style={styles.bar} />}
      <Touchable
        onPress={() => actions.openAlert(alert)}
        style={[layoutStyles.row, styles.content]}
      >
        <AlertDisc alert={alert} />
        <Column gap="xs" isFlexible>
          <AppText variant={isUnread ? 'row' : 'body'}>{title}</AppText>
          <Row gap="xs">
            {isUnread && <View style={styles.dot} />}
            <AppText variant="hint" color="muted" style={layoutStyles.flexible}>
              {hint}
            </AppText>
          </Row>
        </Column>
      </Touchable>
      {isUnread && (
        <IconButton
          icon="mail-open-outline"
          label={t('alerts.markRead', { title })}
          onPress={() => actions.markRead(alert.id)}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, paddingRight: spacing.sm, overflow: 'hidden' },
  content: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingRight: spacing.xs },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, backgroundColor: colors.link },
  dot: {
    width: 8,
    height: 8,
    marginRight: 2,
    borderRadius: radii.full,
    backgroundColor: colors.link,
  },
}));
