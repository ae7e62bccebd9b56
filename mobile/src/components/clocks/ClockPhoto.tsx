import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { findClockPhotoUri } from '../../services/clocks/photo-storage';
import { createThemedStyles } from '../../theme/theme';
import { StoredImage } from '../files/StoredImage';
import { layoutStyles } from '../layout/Stack';

interface ClockPhotoProps {
  clock: ClockEntry;
  style: StyleProp<ViewStyle>;
}

export function hasPhoto(clock: ClockEntry): boolean {
  return Boolean(clock.photoPath || clock.hasLocalPhoto);
}

function QueuedPhoto({ clock, style }: ClockPhotoProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    findClockPhotoUri(clock.id).then(setUri, console.error);
  }, [clock.id]);

  return (
    <View accessible role="img" aria-label={t('clocks.photo')} style={[styles.frame, style]}>
      <Image accessibilityLabel="" source={uri} cachePolicy="none" style={layoutStyles.flexible} />
    </View>
  );
}

/** The selfie of a clock for which `hasPhoto` is true, from the server or from the queue. */
export function ClockPhoto({ clock, style }: ClockPhotoProps): ReactNode {
  const { t } = useTranslation();
  if (!clock.photoPath) return <QueuedPhoto clock={clock} style={style} />;
  return <StoredImage path={clock.photoPath} label={t('clocks.photo')} style={style} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
}));
