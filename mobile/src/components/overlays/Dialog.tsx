import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { useHue } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Gradient } from '../Gradient';
import { Icon, type IconName } from '../Icon';
import { FormScrollView } from '../layout/FormScrollView';
import { Column, Row } from '../layout/Stack';
import { fixedColors } from '../../theme/palettes';
import { Overlay } from './Overlay';

export interface DialogProps {
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Uses red in place of the screen's hue. */
  isDestructive?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** The frame of `ConfirmDialog` and `FormDialog`. */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  onDismiss = onClose,
  children,
}: DialogProps & {
  isBusy: boolean;
  onConfirm: () => void;
  /** Replaces `onClose` for a tap outside, Android's Back and Escape. */
  onDismiss?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const hueName = isDestructive ? 'negative' : undefined;
  const hue = useHue(hueName);

  return (
    <Overlay variant="dialog" title={title} onClose={onDismiss}>
      <FormScrollView bounces={false}>
        <Column gap="sm" style={[styles.head, { backgroundColor: hue.fill }]}>
          <Gradient colors={hue.gradient} style={styles.disc}>
            <Icon name={icon} size={26} color={fixedColors.onGradient} />
          </Gradient>
          <AppText role="heading" variant="headline" isCentered>
            {title}
          </AppText>
          {message ? (
            <AppText color="mutedOnFill" isCentered>
              {message}
            </AppText>
          ) : null}
        </Column>
        {children ? (
          <Column gap="md" style={[styles.body, isBusy && styles.inert]}>
            {children}
          </Column>
        ) : null}
      </FormScrollView>
      <Row style={styles.buttons}>
        <Button
          variant="neutral"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          hue={hueName}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.button}
        />
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', padding: spacing.xl },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: 2 },
  // A picker that opened during the save would close together with the dialog.
  inert: { pointerEvents: 'none' },
  // Labels that do not fit side by side stack, with the confirming button on top.
  buttons: { flexWrap: 'wrap-reverse', gap: spacing.sm, padding: spacing.lg },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
});
