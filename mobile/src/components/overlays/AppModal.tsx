import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { restoreToast } from '../../services/feedback';
import { Deferred } from '../Deferred';
import { ToastHost } from '../ToastHost';

interface AppModalProps {
  /** The accessible name. */
  title: string;
  backgroundColor: string;
  /** Called for Android's Back, VoiceOver's escape gesture and Escape. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * An edge-to-edge layer above the screens. It is open while it is mounted. Never unmount it together
 * with a modal nested in it: iOS can then dismiss only the inner one, and the outer blocks the app.
 */
export function AppModal({ title, backgroundColor, onClose, children }: AppModalProps): ReactNode {
  // A modal covers the app's toast host, so it has its own, whose toast must outlive it.
  useEffect(() => restoreToast, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        // A browser focuses it on opening, and so announces the title.
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        style={[styles.layer, { backgroundColor }]}
      >
        <Deferred>
          {children}
          <ToastHost />
        </Deferred>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
