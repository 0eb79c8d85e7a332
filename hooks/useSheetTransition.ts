import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useCloseModal } from './useCloseModal';

const OPEN_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 200 };
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 900;
/** Larger than the touch slop of a scroll view, so content that can scroll takes the drag first. */
const SWIPE_ACTIVATION_DISTANCE = 16;

export interface SheetTransition {
  /** The sheet's distance below its open position. */
  offset: SharedValue<number>;
  closedOffset: number;
  swipeGesture: PanGesture;
  /** Slides the sheet out, then pops its route. */
  closeSheet: () => void;
}

export function useSheetTransition(): SheetTransition {
  const closeModal = useCloseModal();
  const closedOffset = useWindowDimensions().height;
  const offset = useSharedValue(closedOffset);

  useEffect(() => {
    offset.set(withTiming(0, OPEN_TIMING));
  }, [offset]);

  function closeSheet(): void {
    offset.set(withTiming(closedOffset, CLOSE_TIMING, () => scheduleOnRN(closeModal)));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .failOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(closeSheet);
      else offset.set(withTiming(0, OPEN_TIMING));
    });

  return { offset, closedOffset, swipeGesture, closeSheet };
}
