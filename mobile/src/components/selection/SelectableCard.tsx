import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useHue } from '../../theme/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SelectableCardProps {
  isSelected: boolean;
  onToggle: () => void;
  style?: StyleProp<ViewStyle>;
  /** Must include a `SelectionMark`, and no control. */
  children: ReactNode;
}

export function SelectableCard({
  isSelected,
  onToggle,
  style,
  children,
}: SelectableCardProps): ReactNode {
  const hue = useHue();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle()}>
      <Card style={[style, isSelected && { backgroundColor: hue.fill, borderColor: hue.text }]}>
        {children}
      </Card>
    </Touchable>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const hue = useHue();
  return <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={24} color={hue.text} />;
}
