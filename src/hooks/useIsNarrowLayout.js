import { useWindowDimensions } from 'react-native';

// The margins, icon and buttons of a dose row, which is the row with the least room for text.
const ROW_FIXED_WIDTH = 202;
// A 14-letter medicine name at the standard text size.
const MIN_TEXT_WIDTH = 125;

/** True on a small screen or with large text, where icons must give their room to the text. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width - ROW_FIXED_WIDTH < MIN_TEXT_WIDTH * fontScale;
}
