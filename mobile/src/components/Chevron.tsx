import type { ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';

/** Marks a row that opens a screen or, pointing down or up, one that expands. */
export function Chevron({
  direction = 'forward',
}: {
  direction?: 'forward' | 'down' | 'up';
}): ReactNode {
  return <Icon name={`chevron-${direction}`} size={18} color={useTheme().colors.muted} />;
}
