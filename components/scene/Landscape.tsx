import { memo, type ReactNode, use, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Glow } from '@/components/ui/Glow';
import { colors, sceneColors } from '@/theme';
import { createDotsPath, createRandomPoints } from '@/utils/svgPaths';

import { SCENE_BOTTOM, SceneContext, SceneLayer } from './SceneLayer';

export const MOON_Y = 100;
/** Stars continue this far above the sky gradient, for a header that large text makes taller. */
const STARS_TOP = -120;
const PINE_PATH = 'M0-40 6-26 3-26 9-14 5-14 12-2 1-2 1 3-1 3-1-2-12-2-5-14-9-14-3-26-6-26Z';
const REFLECTION_WIDTHS = [30, 38, 34, 52, 46, 66, 54, 76];

export const Sky = memo(function Sky(): ReactNode {
  const { width, moonX } = use(SceneContext);
  const gradientId = useId();
  const starBounds = { x: 0, y: STARS_TOP, width, height: 130 - STARS_TOP };
  return (
    <SceneLayer bounds={{ x: 0, y: STARS_TOP, width, height: 164 - STARS_TOP }}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={sceneColors.sky[0]} />
          <Stop offset={0.62} stopColor={sceneColors.sky[1]} />
          <Stop offset={1} stopColor={sceneColors.sky[2]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={164} fill={`url(#${gradientId})`} />
      <Path
        d={createDotsPath(createRandomPoints(width / 5, starBounds, 1), 0.6)}
        fill={colors.text}
        opacity={0.3}
      />
      <Path
        d={createDotsPath(createRandomPoints(width / 12, starBounds, 2), 0.9)}
        fill={colors.text}
        opacity={0.55}
      />
      <Glow cx={moonX} cy={MOON_Y} rx={96} ry={96} color={sceneColors.moonGlow} opacity={0.42} />
    </SceneLayer>
  );
});

export function Moon(): ReactNode {
  const { moonX } = use(SceneContext);
  return (
    <SceneLayer bounds={{ x: moonX - 26, y: MOON_Y - 26, width: 52, height: 52 }}>
      <Circle cx={moonX} cy={MOON_Y} r={25} fill={sceneColors.moon} />
      <Circle cx={moonX - 9} cy={MOON_Y - 7} r={5} fill={sceneColors.moonCrater} />
      <Circle cx={moonX + 8} cy={MOON_Y + 8} r={6.5} fill={sceneColors.moonCrater} />
      <Circle cx={moonX + 9} cy={MOON_Y - 10} r={2.5} fill={sceneColors.moonCrater} />
    </SceneLayer>
  );
}

export const Sea = memo(function Sea(): ReactNode {
  const { width, moonX } = use(SceneContext);
  const gradientId = useId();
  return (
    <SceneLayer bounds={{ x: 0, y: 120, width, height: SCENE_BOTTOM - 120 }}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={sceneColors.sea[0]} />
          <Stop offset={0.55} stopColor={sceneColors.sea[1]} stopOpacity={0.8} />
          <Stop offset={1} stopColor={sceneColors.sea[1]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d="M0 140Q50 126 100 143T200 146Q240 140 275 162H0Z"
        transform={`scale(${(moonX - 37) / 275} 1)`}
        fill={sceneColors.hills}
      />
      <Path d={`M${moonX + 23} 162Q${moonX + 55} 138 ${width} 144V162Z`} fill={sceneColors.hills} />
      <Rect y={161} width={width} height={SCENE_BOTTOM - 161} fill={`url(#${gradientId})`} />
      {REFLECTION_WIDTHS.map((lineWidth, index) => (
        <Rect
          key={lineWidth}
          x={moonX - lineWidth / 2 + (index % 2 === 0 ? -2 : 3)}
          y={164 + index * 4.5}
          width={lineWidth}
          height={1.5}
          rx={0.75}
          fill={sceneColors.moon}
          opacity={0.55 - index * 0.06}
        />
      ))}
    </SceneLayer>
  );
});

export const Shore = memo(function Shore(): ReactNode {
  const gradientId = useId();
  return (
    <SceneLayer bounds={{ x: 0, y: 120, width: 280, height: SCENE_BOTTOM - 120 }}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.25} stopColor={sceneColors.shore} />
          <Stop offset={0.9} stopColor={sceneColors.shore} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d="M0 168Q60 164 110 180T215 208T280 250H0Z" fill={`url(#${gradientId})`} />
      <Path d={PINE_PATH} transform="translate(14 170)" fill={sceneColors.shore} />
      <Path d={PINE_PATH} transform="translate(36 170) scale(0.72)" fill={sceneColors.shore} />
      <Path d={PINE_PATH} transform="translate(55 171) scale(0.52)" fill={sceneColors.shore} />
    </SceneLayer>
  );
});
