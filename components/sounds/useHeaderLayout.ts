import type { TextStyle, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RING_SIZE } from '@/components/playback/CountdownRing';
import { MOON_Y } from '@/components/scene/Landscape';
import { SCENE_BOTTOM, SCENE_OVERHANG } from '@/components/scene/SceneLayer';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { sizes, spacing } from '@/theme';

// In scene units, measured up from the header's bottom edge.
const MIN_HEIGHT = 153;
const MOON_ELEVATION = SCENE_BOTTOM - SCENE_OVERHANG - MOON_Y;
const HILL_ELEVATION = 64;

const SIDE_MARGIN = 22;
const TITLE_SIZE = 26;
const TITLE_LINE_HEIGHT_RATIO = 1.24;
/** A longer mix name is set smaller, so that the tiles do not move when a slider replaces it. */
const LONG_TITLE = { minLength: 27, size: 17 };
const TABLET_TITLE = { scale: 1.34, marginTop: 26 };
/** On a narrower screen the title and the ring shrink in proportion. */
const FULL_SIZE_WIDTH = 390;
const LARGE_TEXT_RING_SCALE = 1.4;

interface HeaderLayout {
  sceneProps: { width: number; moonX: number; scale: number };
  ringScale: number;
  styles: Record<'header' | 'column' | 'text' | 'ring', ViewStyle> & { title: TextStyle };
}

/** Centers the ring on the moon, and keeps the title clear of the ring and the hills. */
export function useHeaderLayout(mixTitleLength: number): HeaderLayout {
  const { width, sceneScale, isStacked, isTablet } = useResponsiveLayout();
  const insets = useSafeAreaInsets();

  const widthRatio = Math.min(1, width / FULL_SIZE_WIDTH);
  const ringScale = isStacked ? Math.max(sceneScale, LARGE_TEXT_RING_SCALE) : sceneScale * widthRatio;
  const ringSize = RING_SIZE * ringScale;
  const contentRight = (width + Math.min(width, sizes.maxContentWidth)) / 2;
  const ringLeft = contentRight - SIDE_MARGIN - ringSize;
  const ringBottom = MOON_ELEVATION * sceneScale - ringSize / 2;
  const baseTitleSize = mixTitleLength >= LONG_TITLE.minLength ? LONG_TITLE.size : TITLE_SIZE;
  const titleSize = baseTitleSize * (isTablet ? TABLET_TITLE.scale : widthRatio);

  return {
    sceneProps: { width, moonX: ringLeft + ringSize / 2, scale: sceneScale },
    ringScale,
    styles: {
      header: { paddingTop: Math.max(insets.top, spacing.xl) * sceneScale },
      column: { minHeight: MIN_HEIGHT * sceneScale, paddingHorizontal: SIDE_MARGIN },
      text: {
        marginTop: isTablet ? TABLET_TITLE.marginTop : spacing.sm,
        marginRight: isStacked ? 0 : ringSize + spacing.xs,
        marginBottom: isStacked ? ringBottom + ringSize : HILL_ELEVATION * sceneScale,
      },
      title: { fontSize: titleSize, lineHeight: titleSize * TITLE_LINE_HEIGHT_RATIO },
      ring: { position: 'absolute', left: ringLeft, bottom: ringBottom, width: ringSize, height: ringSize },
    },
  };
}
