import { useWindowDimensions } from 'react-native';

/** Two tiles with their longest label need this width at font scale 1. */
const MIN_TWO_COLUMN_WIDTH = 350;
/** Below this height at font scale 1, pinned timer chips would leave too little room for the tiles. */
const MIN_PINNED_CHIPS_HEIGHT = 400;
const MIN_TABLET_SIDE = 600;
const TABLET_SCENE_SCALE = 1.8;
const MIN_LARGE_FONT_SCALE = 1.3;

interface ResponsiveLayout {
  width: number;
  isSingleColumn: boolean;
  isLargeText: boolean;
  /** Large text on a phone: text takes the full width, with its neighbors above or below it. */
  isStacked: boolean;
  isTablet: boolean;
  /** The night scene is enlarged on a tablet. */
  sceneScale: number;
  canPinChips: boolean;
}

export function useResponsiveLayout(): ResponsiveLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isSingleColumn = width / Math.max(fontScale, 1) < MIN_TWO_COLUMN_WIDTH;
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  return {
    width,
    isSingleColumn,
    isLargeText,
    isStacked: isSingleColumn && isLargeText,
    isTablet,
    sceneScale: isTablet ? TABLET_SCENE_SCALE : 1,
    canPinChips: height / fontScale >= MIN_PINNED_CHIPS_HEIGHT,
  };
}
