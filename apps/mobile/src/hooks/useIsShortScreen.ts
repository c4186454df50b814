import { useWindowDimensions } from 'react-native';

/** What the quiz, the tallest layout that should not scroll, needs with the system bars. */
const MIN_REGULAR_HEIGHT = 790;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
