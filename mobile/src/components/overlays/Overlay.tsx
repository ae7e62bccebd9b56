import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { ENTRANCE_DURATION_MS, radii, sizes, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/theme';
import { AppModal } from './AppModal';

const ENTRANCE_OFFSET = 32;

interface OverlayProps {
  /** The accessible name. */
  title: string;
  /** Called for a tap outside, Android's Back and Escape. */
  onClose: () => void;
  /** A sheet sits on the bottom edge of a narrow window; a dialog is centered. */
  variant: 'sheet' | 'dialog';
  /** Keeps one height whatever the content, for a list that is searched. */
  isTall?: boolean;
  children: ReactNode;
}

/** The card of an overlay, which slides in when it mounts. */
function Surface({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRANCE_OFFSET));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}

/** The modal layer of sheets and dialogs. It is open while it is mounted. */
export function Overlay({ title, onClose, variant, isTall, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useIsWideWindow() || variant === 'dialog';

  return (
    <AppModal title={title} backgroundColor={fixedColors.scrim} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { paddingTop: insets.top + spacing.xxl },
          isCentered && styles.centered,
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Surface
          style={[
            styles.surface,
            isCentered ? styles.dialog : { paddingBottom: insets.bottom },
            isTall && styles.tall,
          ]}
        >
          {children}
        </Surface>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centered: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.content,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  dialog: { maxWidth: sizes.dialog, marginBottom: spacing.xxl, borderRadius: radii.sheet },
  tall: { flexBasis: 640 },
}));
