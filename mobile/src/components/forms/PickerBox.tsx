import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useInputStyles } from './input-styles';

interface PickerBoxProps extends Action {
  /** The chosen value, as it is shown. */
  text: string | undefined;
  icon?: IconName;
  isInvalid?: boolean;
}

/** An input-shaped button that opens a sheet or a system picker. */
export function PickerBox({
  label,
  text,
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const shownText = text ?? t('common.choose');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${shownText}`}
      onPress={handlePress}
      style={[inputStyles.box, isInvalid && inputStyles.invalid]}
    >
      <AppText
        variant="input"
        color={text ? 'strong' : 'muted'}
        numberOfLines={2}
        style={styles.text}
      >
        {shownText}
      </AppText>
      <Icon name={icon} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.sm } });
