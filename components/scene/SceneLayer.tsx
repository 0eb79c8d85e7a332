import { createContext, type ReactNode, use, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Bounds } from '@/utils/svgPaths';

// Scene coordinates: the sky starts at y = 0, the horizon is at 161, and the sea fades out from 200 to 260.
export const SCENE_BOTTOM = 260;
/** The part that fades out extends this far below the scene's parent view. */
export const SCENE_OVERHANG = 60;

interface SceneGeometry {
  /** dp per scene unit. */
  scale: number;
  width: number;
  moonX: number;
}

export const SceneContext = createContext<SceneGeometry>({ scale: 1, width: 0, moonX: 0 });
/** Separate from the geometry, so that starting or stopping the motion does not rebuild the drawings. */
export const IsAnimatedContext = createContext(false);

interface Motion {
  /** `repeat` jumps back at the end of each period; `oscillate` eases there and back. */
  type: 'repeat' | 'oscillate';
  periodMs: number;
  translateX?: number;
  translateY?: number;
  /** The changes from 1 at the far end of the motion. */
  opacityChange?: number;
  scaleYChange?: number;
}

interface Props {
  bounds: Bounds;
  motion?: Motion;
  children: ReactNode;
}

/** A static SVG drawing in scene coordinates. Only its view's transform and opacity animate, on the UI thread. */
export function SceneLayer({ bounds: { x, y, width, height }, motion, children }: Props): ReactNode {
  const { scale } = use(SceneContext);
  const isAnimated = use(IsAnimatedContext);
  const {
    type,
    periodMs,
    translateX = 0,
    translateY = 0,
    opacityChange = 0,
    scaleYChange = 0,
  } = motion ?? {};
  const periodCount = useSharedValue(0);

  useEffect(() => {
    if (!isAnimated || !periodMs) return;
    const timing = { duration: periodMs, easing: Easing.linear };
    periodCount.set(withRepeat(withTiming(periodCount.get() + 1, timing), -1));
    return () => cancelAnimation(periodCount);
  }, [isAnimated, periodMs, periodCount]);

  const motionStyle = useAnimatedStyle(() => {
    const phase = periodCount.get() % 1;
    const progress = type === 'repeat' ? phase : Math.sin(Math.PI * phase) ** 2;
    return {
      opacity: 1 + opacityChange * progress,
      transform: [
        { translateX: translateX * scale * progress },
        { translateY: translateY * scale * progress },
        { scaleY: 1 + scaleYChange * progress },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: x * scale, bottom: (SCENE_BOTTOM - y - height) * scale },
        motionStyle,
      ]}
    >
      {/* react-native-svg truncates a fractional size, which would leave a stripe at the screen's edge. */}
      <Svg
        width={Math.ceil(width * scale)}
        height={Math.ceil(height * scale)}
        preserveAspectRatio="none"
        viewBox={`${x} ${y} ${width} ${height}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}
