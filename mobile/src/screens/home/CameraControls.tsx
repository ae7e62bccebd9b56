import type { ClockType } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { APPEARANCE_BY_CLOCK_TYPE } from '../../components/clocks/clock-appearance';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import type { PositionResult } from '../../services/location';
import { radii, sizes } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { useHue } from '../../theme/theme';

const LINE_WIDTH = 4;
const CORNER_STYLES: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function FaceGuide(): ReactNode {
  return (
    <View style={styles.guideArea}>
      <View style={styles.guide}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
      </View>
    </View>
  );
}

export function Shutter({
  type,
  isBusy,
  onPress,
}: {
  type: ClockType;
  isBusy: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [backgroundColor] = useHue(APPEARANCE_BY_CLOCK_TYPE[type].hue).gradient;
  return (
    <Touchable
      aria-label={t('clocks.capture.shutter')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.shutter, { backgroundColor }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={fixedColors.onGradient} />
      ) : (
        <Icon name="camera" size={32} color={fixedColors.onGradient} />
      )}
    </Touchable>
  );
}

/** `result` is undefined while the position is being read. */
export function LocationLine({ result }: { result: PositionResult | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!result) return <Pill tone="neutral" icon="locate" label={t('clocks.capture.locating')} />;
  if (result.position)
    return <Pill tone="success" icon="location" label={t('clocks.capture.located')} />;
  return (
    <Pill
      tone="warning"
      icon="location-outline"
      label={t('terms.inconsistencyKinds.location_missing')}
    />
  );
}

const styles = StyleSheet.create({
  // The padding clears the title bar, which floats over the preview.
  guideArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2 * sizes.touchTarget,
  },
  guide: { height: '70%', maxHeight: 340, aspectRatio: 0.8 },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: radii.tile,
    borderColor: fixedColors.onGradient,
  },
  shutter: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: LINE_WIDTH,
    borderColor: fixedColors.onGradient,
  },
});
