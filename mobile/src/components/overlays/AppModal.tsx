import { useEffect, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { restoreToast } from '../../services/feedback';
import { layoutStyles } from '../layout/Stack';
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
      <View onAccessibilityEscape={onClose} style={[layoutStyles.flexible, { backgroundColor }]}>
        {children}
      </View>
      <ToastHost />
    </Modal>
  );
}
