import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../theme/metrics';

/** Keeps its focused input in view when the keyboard shrinks it, which only Android does by itself. */
export function FormScrollView({
  ref,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  function revealFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    const nativeScrollView = Platform.OS === 'ios' && scrollViewRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;

    // The callback is not called for an input outside the scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + spacing.xxl - viewportHeight);
        if (scrollOffsetRef.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // `onLayout` precedes the native resize, and iOS would clamp the scroll to the old height.
      scrollToOverflowEnabled
      onLayout={revealFocusedInput}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      {...scrollViewProps}
    />
  );
}
