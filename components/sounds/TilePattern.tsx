import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { SoundId } from '@/domain/sound';
import { soundStyles } from '@/theme';
import { createDotsPath, createRainPath, createRandomPoints, createWavePath } from '@/utils/svgPaths';

const BOUNDS = { x: 0, y: 0, width: 175, height: 98 };
const FLAME_PATH = 'M92 98q4-22 14-28 1 12 7 14 2-26 18-38-3 22 8 30 5-6 5-15 14 14 16 37Z';

const PATTERNS: Record<SoundId, { path: string; isStroked?: boolean }> = {
  white: { path: createDotsPath(createRandomPoints(280, BOUNDS, 1), 0.7) },
  pink: { path: createDotsPath(createRandomPoints(80, BOUNDS, 2), 1.6) },
  brown: {
    path: createRandomPoints(21, { ...BOUNDS, y: 42, height: 44 }, 3)
      .map(({ y }, index) => `M${6 + index * 8} 98V${y}`)
      .join(''),
    isStroked: true,
  },
  rain: { path: createRainPath(createRandomPoints(44, BOUNDS, 5)), isStroked: true },
  campfire: { path: createDotsPath(createRandomPoints(24, { ...BOUNDS, height: 60 }, 6), 1.2) + FLAME_PATH },
  waves: {
    path: [12, 28, 44, 60, 76, 92].map((y) => createWavePath({ x: -y / 2, y }, 224, 56)).join(''),
    isStroked: true,
  },
  wind: {
    path: [44, 68, 92].map((y) => `M${y / 2 - 10} ${y}q50-14 100-4t24-12q-9-6-12 3`).join(''),
    isStroked: true,
  },
};

interface Props {
  soundId: SoundId;
  isEnabled: boolean;
}

/** The texture behind a tile. It fades out toward the label. */
export const TilePattern = memo(function TilePattern({ soundId, isEnabled }: Props): ReactNode {
  const gradientId = useId();
  const { path, isStroked } = PATTERNS[soundId];
  const paint = `url(#${gradientId})`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity: isEnabled ? 0.24 : 0.11 }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BOUNDS.width} ${BOUNDS.height}`}
        preserveAspectRatio="xMaxYMax meet"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={BOUNDS.width}
            y2={0}
          >
            <Stop offset={0.25} stopColor={soundStyles[soundId].tint} stopOpacity={0} />
            <Stop offset={1} stopColor={soundStyles[soundId].tint} />
          </LinearGradient>
        </Defs>
        {isStroked ? (
          <Path d={path} fill="none" stroke={paint} strokeWidth={1.3} strokeLinecap="round" />
        ) : (
          <Path d={path} fill={paint} />
        )}
      </Svg>
    </View>
  );
});
