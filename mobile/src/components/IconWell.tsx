import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { useTint, type TintProps } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconWellProps extends TintProps {
  icon: IconName;
  size?: number;
  radius?: number;
}

/** An icon in a tinted rounded square, or a disc with `radii.full`. */
export function IconWell({
  icon,
  size = 40,
  radius = radii.input,
  ...tintProps
}: IconWellProps): ReactNode {
  const tint = useTint(tintProps);
  return (
    <View
      style={[
        styles.well,
        { width: size, height: size, borderRadius: radius, backgroundColor: tint.fill },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tint.text} />
    </View>
  );
}

const styles = StyleSheet.create({ well: { alignItems: 'center', justifyContent: 'center' } });
