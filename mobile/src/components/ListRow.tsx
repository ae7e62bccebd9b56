import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { spacing } from '../theme/metrics';
import { useHue, type TintProps } from '../theme/theme';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Column } from './layout/Stack';
import { Touchable } from './Touchable';

interface RowContentProps extends TintProps {
  title: string;
  hint?: string;
  /** Shown in a well. */
  icon?: IconName;
}

interface ListRowProps extends RowContentProps {
  /** In place of the well, such as an `Avatar`. */
  leading?: ReactNode;
  /** In place of the chevron. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `RowGroup`. */
export function ListRow({
  title,
  hint,
  icon,
  leading,
  trailing,
  onPress,
  ...tintProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconWell icon={icon} {...tintProps} /> : leading}
      <Column isFlexible>
        <AppText variant="row">{title}</AppText>
        {hint ? (
          <AppText variant="hint" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Chevron />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** For a title that repeats on the screen. */
  accessibleName?: string;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  accessibleName,
  ...contentProps
}: SwitchRowProps): ReactNode {
  const hue = useHue();
  return (
    <ListRow
      {...contentProps}
      trailing={
        <Switch
          // React Native's Switch does not translate `aria-label`.
          accessibilityLabel={accessibleName ?? contentProps.title}
          color={hue.text}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}

/** A labelled, selectable value in a `RowGroup`. */
export function DetailRow({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <IconWell icon={icon} />
      <Column isFlexible>
        <AppText variant="hint" color="muted">
          {label}
        </AppText>
        <AppText variant="row" selectable>
          {value}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
