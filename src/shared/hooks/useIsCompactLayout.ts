import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

/** True where few lines of text fit: on a small phone, or with a large text size. */
export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.compactLayoutMaxHeight;
}
