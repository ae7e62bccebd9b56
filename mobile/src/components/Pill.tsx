import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTint, type TintProps } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout/Stack';

interface PillProps extends TintProps {
  label: string;
  icon?: IconName;
  /** A tag has squarer corners and names a type; a pill names a status. */
  isTag?: boolean;
}

/** Put it in a `Row`, so that it keeps its own width. */
export function Pill({ label, icon, isTag, ...tintProps }: PillProps): ReactNode {
  const tint = useTint(tintProps);
  return (
    <Row
      gap="xs"
      style={[
        styles.pill,
        { backgroundColor: tint.fill, borderRadius: isTag ? radii.tag : radii.full },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={tint.text} />}
      <AppText variant="caption" numberOfLines={1} style={[styles.label, { color: tint.text }]}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
