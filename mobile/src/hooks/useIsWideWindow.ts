import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/metrics';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
