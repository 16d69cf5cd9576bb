import {useWindowDimensions} from 'react-native';

/** In dp at a font scale of 100%. A 360 dp window falls below it past 140%. */
const MIN_REGULAR_WIDTH = 250;

/**
 * True when the text is so large for the window that it needs the whole width. Components
 * then omit decorative icons and stack what is otherwise side by side.
 */
export function useIsCompact(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
