import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconWell } from '../../components/IconWell';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { AppModal } from '../../components/overlays/AppModal';
import { Touchable } from '../../components/Touchable';
import { hasCameraPermission, requestCameraPermission } from '../../services/camera';
import { radii, sizes, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { ThemeContext, THEMES } from '../../theme/theme';
import { ClockFailure } from './ClockFailure';
import { SelfieCamera, type SelfieCameraProps } from './SelfieCamera';
import { usePermission } from './usePermission';

function CameraDenied({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const failure = { code: 'camera_denied', message: t('clocks.failures.camera_denied') };
  return (
    <ScrollView contentContainerStyle={styles.denied}>
      <Column gap="lg" style={styles.deniedHead}>
        <IconWell icon="camera" size={80} radius={radii.full} />
        <AppText variant="headline" isCentered>
          {t('clocks.capture.deniedTitle')}
        </AppText>
      </Column>
      <ClockFailure failure={failure} onRetry={onRetry} />
    </ScrollView>
  );
}

/** The full-screen camera of a clock. It is open while it is mounted. */
export function ClockCapture({
  onClose,
  ...cameraProps
}: SelfieCameraProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const [isGranted, updatePermission] = usePermission(hasCameraPermission);
  useEffect(() => updatePermission(requestCameraPermission), [updatePermission]);
  const title = t(`home.clockButton.${cameraProps.type}`);

  return (
    <AppModal title={title} backgroundColor={fixedColors.media} onClose={onClose}>
      <ThemeContext value={THEMES.dark}>
        {isGranted && <SelfieCamera {...cameraProps} />}
        {isGranted === false && (
          <CameraDenied onRetry={() => updatePermission(requestCameraPermission)} />
        )}
        <Row
          style={[
            styles.bar,
            { paddingTop: top + spacing.sm, paddingLeft: left + spacing.lg, paddingRight: right },
          ]}
        >
          <AppText
            role="heading"
            variant="section"
            color="onGradient"
            style={layoutStyles.flexible}
          >
            {title}
          </AppText>
          <Touchable onPress={onClose} style={styles.cancel}>
            <AppText variant="cardTitle" color="onGradient">
              {t('common.cancel')}
            </AppText>
          </Touchable>
        </Row>
      </ThemeContext>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: spacing.sm,
    backgroundColor: fixedColors.scrim,
  },
  cancel: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  denied: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: sizes.dialog,
    padding: spacing.xl,
  },
  deniedHead: { alignItems: 'center' },
});
