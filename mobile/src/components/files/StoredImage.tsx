import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { API_URL } from '../../services/api-url';
import { buildHeaders } from '../../services/http';
import { useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/session';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { Icon } from '../Icon';

interface StoredImageProps extends Pick<ImageProps, 'contentFit'> {
  path: string;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** An image on the server. It is cached in memory only, so nothing stays on the phone after sign-out. */
export function StoredImage({ path, label, contentFit, style }: StoredImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const token = useAppSelector(selectToken);
  const source = useMemo(
    () => ({ uri: `${API_URL}/files/${path}`, headers: buildHeaders(token) }),
    [path, token],
  );
  const [failedPath, setFailedPath] = useState<string>();
  const hasFailed = failedPath === path;

  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? t('files.imageUnavailable') : label}
      style={[styles.frame, style]}
    >
      {hasFailed ? (
        <Icon name="cloud-offline-outline" size={24} color={colors.mutedOnFill} />
      ) : (
        <Image
          accessibilityLabel=""
          source={source}
          cachePolicy="memory"
          contentFit={contentFit}
          onError={() => setFailedPath(path)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  image: { width: '100%', height: '100%' },
}));
