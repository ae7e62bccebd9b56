import { useEffect, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * In a browser, `onLayout` fires when a row is resized but not when it moves. With stale offsets,
 * FlatList cannot find the end of its window and mounts every row, so this cell reports them again.
 */
export function BrowserListCell({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const ref = useRef<View & HTMLElement>(null);
  useEffect(() => {
    // A row of a hidden screen has no size.
    if (!ref.current?.offsetHeight) return;
    const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = ref.current;
    onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent);
  });
  return (
    <View ref={ref} onLayout={onLayout}>
      {children}
    </View>
  );
}
