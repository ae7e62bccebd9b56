import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii, spacing } from '../theme/metrics';
import { shadows } from '../theme/palettes';
import { createThemedStyles } from '../theme/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which then must contain no other control. */
  onPress?: () => void;
  /** Replaces the button's text as its accessible name. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibleName, style }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of edge-to-edge rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.surface}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold horizontalInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: scheme === 'light' ? shadows.card : undefined,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
