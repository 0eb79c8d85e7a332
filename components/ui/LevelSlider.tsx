import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MAX_VOLUME } from '@/domain/mix';
import { colors, sizes } from '@/theme';
import { clamp } from '@/utils/clamp';

const THUMB_SIZE = 20;
/** From the view's edge to the thumb's center at volume 0. Android's SeekBar has 16 dp of padding. */
const TRACK_INSET = Platform.select({ android: 16, default: THUMB_SIZE / 2 });
/** A touch that first moves this far sideways drags the slider; one that first moves vertically scrolls. */
const DRAG_THRESHOLD = { x: 4, y: 8 };
const SCREEN_READER_STEP = 5;

interface Props {
  label: string;
  volume: number;
  tint: string;
  isDisabled?: boolean;
  /** Called for each step of a drag. */
  onPreview: (volume: number) => void;
  /** Called when a drag ends, for a tap, and for each change by a screen reader. */
  onCommit: (volume: number) => void;
}

/**
 * The native slider only draws. Its own touch area is about 20 dp tall on Android, and it does not forward
 * accessibility actions, so the 48 dp view around it takes the gestures and is the accessibility element.
 */
export function LevelSlider({
  label,
  volume,
  tint,
  isDisabled = false,
  onPreview,
  onCommit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);

  function getVolumeAt(x: number): number {
    return Math.round(clamp((x - TRACK_INSET) / (width - 2 * TRACK_INSET), 0, 1) * MAX_VOLUME);
  }

  function adjustVolume({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const step = actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP;
    if (!isDisabled) onCommit(clamp(volume + step, 0, MAX_VOLUME));
  }

  const dragGesture = Gesture.Pan()
    .withTestId(label)
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD.x, DRAG_THRESHOLD.x])
    .failOffsetY([-DRAG_THRESHOLD.y, DRAG_THRESHOLD.y])
    .onUpdate(({ x }) => onPreview(getVolumeAt(x)))
    .onEnd(({ x }) => onCommit(getVolumeAt(x)));
  const tapGesture = Gesture.Tap()
    .enabled(!isDisabled)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD.y)
    .onEnd(({ x }) => onCommit(getVolumeAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={[
          { name: 'increment', label: t('sounds.louder') },
          { name: 'decrement', label: t('sounds.quieter') },
        ]}
        onAccessibilityAction={adjustVolume}
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={MAX_VOLUME}
        aria-valuenow={volume}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View aria-hidden pointerEvents="none">
          <Slider
            disabled={isDisabled}
            maximumValue={MAX_VOLUME}
            step={1}
            value={volume}
            minimumTrackTintColor={isDisabled ? colors.thumbDisabled : tint}
            maximumTrackTintColor={colors.track}
            thumbTintColor={isDisabled ? colors.thumbDisabled : colors.text}
            thumbSize={THUMB_SIZE}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, justifyContent: 'center', height: sizes.touchTarget },
});
