import type { ClockType } from '@shiftlark/domain/enums';
import { toInstant } from '@shiftlark/domain/time/units';
import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Stack';
import { useMembership } from '../../hooks/useMembership';
import { takeSelfie } from '../../services/camera';
import { toFailure, type Failure } from '../../services/failure';
import { readPosition, type PositionResult } from '../../services/location';
import type { ClockInput } from '../../store/clock-queue/record';
import { sizes, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { FaceGuide, LocationLine, Shutter } from './CameraControls';
import { ClockFailure } from './ClockFailure';

export interface SelfieCameraProps {
  type: ClockType;
  onCapture: (input: ClockInput) => Promise<void>;
}

function CaptureAttempt({
  type,
  onCapture,
  onRetry,
}: SelfieCameraProps & { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { locationRequired } = useMembership().company;
  const cameraRef = useRef<CameraView>(null);
  const [isBusy, setIsBusy] = useState(true);
  const [captureFailure, setCaptureFailure] = useState<Failure>();
  const [positionResult, setPositionResult] = useState<PositionResult>();
  const failure = captureFailure ?? (locationRequired ? positionResult?.failure : undefined);

  // Starts the fix while the person frames the photo. The clock then reuses it.
  useEffect(() => {
    void readPosition({ isRequired: locationRequired }).then(setPositionResult);
  }, [locationRequired]);

  async function handleShutter(): Promise<void> {
    if (!cameraRef.current) return;
    const at = toInstant(Date.now());
    setIsBusy(true);
    try {
      await onCapture({ type, at, photoUri: await takeSelfie(cameraRef.current) });
    } catch (error) {
      setCaptureFailure(toFailure(error));
    }
  }

  function handleMountError(): void {
    setCaptureFailure({
      code: 'camera_unavailable',
      message: t('clocks.failures.camera_unavailable'),
    });
  }

  return (
    <>
      <CameraView
        ref={cameraRef}
        facing="front"
        onCameraReady={() => setIsBusy(false)}
        onMountError={handleMountError}
        style={StyleSheet.absoluteFill}
      />
      <FaceGuide />
      <View style={[styles.panel, { paddingBottom: bottom + spacing.xl }]}>
        {failure ? (
          <View style={styles.failure}>
            <ClockFailure failure={failure} onRetry={onRetry} />
          </View>
        ) : (
          <Column gap="md" style={styles.controls}>
            <AppText variant="row" color="onGradient" isCentered>
              {t('clocks.capture.faceHint')}
            </AppText>
            <Shutter type={type} isBusy={isBusy} onPress={handleShutter} />
            <LocationLine result={positionResult} />
          </Column>
        )}
      </View>
    </>
  );
}

/** Retry remounts the attempt, which restarts both the camera and the position request. */
export function SelfieCamera(props: SelfieCameraProps): ReactNode {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <CaptureAttempt
      key={attemptIndex}
      {...props}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, backgroundColor: fixedColors.scrim },
  failure: { alignSelf: 'center', width: '100%', maxWidth: sizes.dialog },
  controls: { alignItems: 'center' },
});
