import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';

/** Returns a scroll handler that writes the scroll view's offset to `offset` on the UI thread. */
export function useOffsetHandler(
  offset: SharedValue<number>,
  axis: 'x' | 'y'
): ScrollHandlerProcessed {
  return useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // A late event from a hidden screen has no size and reports an offset of 0.
    if (layoutMeasurement.width > 0) offset.set(contentOffset[axis]);
  });
}
