import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { fixedColors } from '../../theme/palettes';

interface MediaModalProps {
  /** The accessible name. */
  title: string;
  /** Called for Android's Back and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** A black, edge-to-edge surface for a photo or the camera. It is open while it is mounted. */
export function MediaModal({ title, onClose, children }: MediaModalProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.surface}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, backgroundColor: fixedColors.media } });
