import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

/** True on a desktop, and on a tablet that is wide enough for a list beside its detail. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}
