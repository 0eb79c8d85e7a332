import { memo, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Glow } from '@/components/ui/Glow';
import { sceneColors, soundStyles } from '@/theme';
import { createDotsPath, createRainPath, createRandomPoints, createWavePath } from '@/utils/svgPaths';

import { SCENE_OVERHANG, SceneContext, SceneLayer } from './SceneLayer';

const LINE_PROPS = { fill: 'none', strokeWidth: 1.5, strokeLinecap: 'round' } as const;
const WAVELENGTH = 48;
/** The rain pattern repeats at this offset, so a translation by it loops without a jump. */
const RAIN_PERIOD = { x: -32, y: 128 };
const RAIN_DEPTHS = [
  { periodMs: 3400, opacity: 0.2 },
  { periodMs: 2100, opacity: 0.38 },
];

/** `centerX` is a fraction of the scene's width. */
const HAZES = {
  white: { centerX: 0.58, centerY: 158, radiusY: 20, opacity: 0.5, periodMs: 17_000 },
  pink: { centerX: 0.55, centerY: 52, radiusY: 56, opacity: 0.28, periodMs: 21_000 },
  brown: { centerX: 0.36, centerY: 140, radiusY: 38, opacity: 0.42, periodMs: 25_000 },
};

export const HazeLayer = memo(function HazeLayer({ soundId }: { soundId: keyof typeof HAZES }): ReactNode {
  const { width } = use(SceneContext);
  const { centerX, centerY, radiusY, opacity, periodMs } = HAZES[soundId];
  return (
    <SceneLayer
      bounds={{ x: width * (centerX - 0.5), y: centerY - radiusY, width, height: 2 * radiusY }}
      motion={{ type: 'oscillate', periodMs, translateX: 36, opacityChange: -0.3 }}
    >
      <Glow
        cx={width * centerX}
        cy={centerY}
        rx={width / 2}
        ry={radiusY}
        color={soundStyles[soundId].tint}
        opacity={opacity}
      />
    </SceneLayer>
  );
});

export const WavesLayer = memo(function WavesLayer(): ReactNode {
  const width = use(SceneContext).width + WAVELENGTH;
  return [171, 181, 191].map((y, index) => (
    <SceneLayer
      key={y}
      bounds={{ x: 0, y: y - 5, width, height: 10 }}
      motion={{ type: 'repeat', periodMs: 9000 - index * 1500, translateX: -WAVELENGTH }}
    >
      <Path
        d={createWavePath({ x: index * 22, y }, width, WAVELENGTH)}
        stroke={soundStyles.waves.tint}
        opacity={0.35 + index * 0.15}
        {...LINE_PROPS}
      />
    </SceneLayer>
  ));
});

export const CampfireLayer = memo(function CampfireLayer(): ReactNode {
  const bounds = { x: 50, y: 128, width: 100, height: 100 };
  const embers = createRandomPoints(6, { x: 88, y: 138, width: 26, height: 18 }, 5);
  return (
    <>
      <SceneLayer bounds={bounds} motion={{ type: 'oscillate', periodMs: 2900, opacityChange: -0.3 }}>
        <Glow cx={100} cy={174} rx={50} ry={42} color={sceneColors.fireGlow} opacity={0.75} />
      </SceneLayer>
      <SceneLayer bounds={bounds} motion={{ type: 'oscillate', periodMs: 1700, scaleYChange: 0.14 }}>
        <Path
          d="M100 154q12 12 9 21a9.5 9 0 0 1-18 0q-1-7 4-11 1 4 3 4-1-8 2-14Z"
          fill={soundStyles.campfire.tint}
        />
        <Path d="M100 167q6 6 4 11a4.5 4 0 0 1-8 0q-1-5 4-11Z" fill={sceneColors.fireCore} />
        <Path d="M90 185l20-4M90 181l20 4" {...LINE_PROPS} stroke={sceneColors.firewood} strokeWidth={3} />
      </SceneLayer>
      <SceneLayer
        bounds={bounds}
        motion={{ type: 'oscillate', periodMs: 4300, translateY: -8, opacityChange: -0.9 }}
      >
        <Path d={createDotsPath(embers, 1)} fill={sceneColors.ember} />
      </SceneLayer>
    </>
  );
});

export const WindLayer = memo(function WindLayer(): ReactNode {
  const x = use(SceneContext).moonX - 190;
  const curlProps = { ...LINE_PROPS, stroke: soundStyles.wind.tint, opacity: 0.55 };
  return (
    <>
      <SceneLayer
        bounds={{ x, y: 126, width: 140, height: 28 }}
        motion={{ type: 'oscillate', periodMs: 9000, translateX: 16, opacityChange: -0.4 }}
      >
        <Path d={`M${x + 4} 149q40-10 84-3t26-10q-8-6-11 2`} {...curlProps} />
      </SceneLayer>
      <SceneLayer
        bounds={{ x: x + 30, y: 36, width: 130, height: 30 }}
        motion={{ type: 'oscillate', periodMs: 12_000, translateX: -14, opacityChange: -0.4 }}
      >
        <Path d={`M${x + 34} 56q40 9 84 0t22-14q-8-3-9 4`} {...curlProps} />
      </SceneLayer>
    </>
  );
});

export const RainLayer = memo(function RainLayer(): ReactNode {
  const { width, scale } = use(SceneContext);
  const overhang = SCENE_OVERHANG * scale;
  const patternBounds = { x: 0, y: -300, width: width - 4 * RAIN_PERIOD.x, height: RAIN_PERIOD.y };
  return (
    // The outer view clips the rain above the tiles; the inner one restores the scene's origin.
    <View style={[StyleSheet.absoluteFill, { bottom: overhang, overflow: 'hidden' }]}>
      <View style={[StyleSheet.absoluteFill, { bottom: -overhang }]}>
        {RAIN_DEPTHS.map(({ periodMs, opacity }) => {
          const drops = createRandomPoints(width / 12, patternBounds, periodMs).flatMap(({ x, y }) =>
            [0, 1, 2, 3].map((index) => ({ x: x + index * RAIN_PERIOD.x, y: y + index * RAIN_PERIOD.y })),
          );
          return (
            <SceneLayer
              key={periodMs}
              bounds={{ x: 0, y: patternBounds.y, width: width - RAIN_PERIOD.x, height: 4 * RAIN_PERIOD.y }}
              motion={{ type: 'repeat', periodMs, translateX: RAIN_PERIOD.x, translateY: RAIN_PERIOD.y }}
            >
              <Path
                d={createRainPath(drops)}
                stroke={sceneColors.raindrop}
                strokeLinecap="round"
                opacity={opacity}
              />
            </SceneLayer>
          );
        })}
      </View>
    </View>
  );
});
