import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { layoutStyles, Row } from '../layout/Stack';
import { AppModal } from '../overlays/AppModal';
import { StoredImage } from './StoredImage';
import { useOpenInBrowser } from './useOpenInBrowser';

/** A stored image, full screen. It is open while it is mounted. */
export function ImageViewer({
  path,
  title,
  onClose,
}: {
  path: string;
  title: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const openInBrowser = useOpenInBrowser();
  return (
    <AppModal title={title} backgroundColor={fixedColors.media} onClose={onClose}>
      <View style={[styles.surface, { paddingTop: top, paddingBottom: bottom }]}>
        <Row gap="sm" style={styles.bar}>
          <AppText
            variant="cardTitle"
            color="onGradient"
            numberOfLines={1}
            style={layoutStyles.flexible}
          >
            {title}
          </AppText>
          <IconButton
            variant="onGradient"
            icon="expand"
            label={t('files.openFullSize')}
            onPress={() => openInBrowser(path)}
          />
          <IconButton
            variant="onGradient"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <StoredImage path={path} label={title} contentFit="contain" style={styles.surface} />
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: fixedColors.media },
  bar: { padding: spacing.lg },
});
