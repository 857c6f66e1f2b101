import { useWindowDimensions } from 'react-native';
import { sizes } from './dimensions';

/** True on a tablet, an unfolded phone or a phone in landscape. */
export function useIsExpanded() {
  return useWindowDimensions().width >= sizes.expandedBreakpoint;
}
