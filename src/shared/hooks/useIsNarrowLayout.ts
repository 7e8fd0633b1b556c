import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

/** True where few characters fit on a line: on a small phone, or with a large text size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowLayoutMaxWidth;
}
