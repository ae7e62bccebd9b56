import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useOptimisticValue } from '../hooks/useOptimisticValue';
import { radii, sizes, spacing } from '../theme/metrics';
import { createThemedStyles, useHue } from '../theme/theme';
import { AppText } from './AppText';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between two to four views of a screen. It scrolls if large text makes it too wide. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const [selectedColor] = useHue().gradient;
  const [shownValue, changeValue] = useOptimisticValue(value, onChange);
  return (
    <ScrollView
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === shownValue;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => changeValue(option.value)}
              style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}
            >
              <AppText
                variant={options.length > 3 ? 'caption' : 'row'}
                color={isSelected ? 'onGradient' : 'muted'}
                isCentered
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1 },
  track: { flexGrow: 1, flexDirection: 'row', padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
}));
