import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Returns whether a small phone or large text leaves a row's labels short of space. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
