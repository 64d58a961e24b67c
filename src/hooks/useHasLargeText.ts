import { useWindowDimensions } from 'react-native';

/** Below this width, at the phone's text size, a few words fill a line: 150% text on a phone that is 390 wide. */
const LARGE_TEXT_WIDTH = 270;

/** True when text needs the whole width, so that adjacent elements must be stacked or omitted. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LARGE_TEXT_WIDTH;
}
