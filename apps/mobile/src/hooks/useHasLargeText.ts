import { useWindowDimensions } from 'react-native';

/** Above this, labelled figures no longer fit side by side on a narrow screen. */
const MAX_REGULAR_FONT_SCALE = 1.25;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
