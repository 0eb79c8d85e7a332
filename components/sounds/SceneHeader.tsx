import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountdownRing, RING_SIZE } from '@/components/playback/CountdownRing';
import { MOON_Y } from '@/components/scene/Landscape';
import { NightScene } from '@/components/scene/NightScene';
import { SCENE_BOTTOM, SCENE_OVERHANG } from '@/components/scene/SceneLayer';
import { AppText } from '@/components/ui/AppText';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { isActive } from '@/domain/playback';
import { useAppStore } from '@/hooks/useAppStore';
import { useEnabledSoundIds } from '@/hooks/useEnabledSoundIds';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useMixTitle } from '@/hooks/useMixTitle';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { sizes, spacing } from '@/theme';

// In scene units, measured up from the header's bottom edge.
const MIN_HEIGHT = 153;
const MOON_ELEVATION = SCENE_BOTTOM - SCENE_OVERHANG - MOON_Y;
const HILL_ELEVATION = 64;

const TEXT_MARGIN = 22;
const TITLE_SIZE = 26;
/** A longer mix name is set smaller, so that the tiles do not move when a slider replaces it. */
const LONG_TITLE = { minLength: 27, size: 17 };
/** On a narrower screen the title and the ring shrink in proportion. */
const FULL_SIZE_WIDTH = 390;
const LARGE_TEXT_RING_SCALE = 1.4;

export function SceneHeader(): ReactNode {
  const { t } = useTranslation();
  const { width, sceneScale, isStacked } = useResponsiveLayout();
  const insets = useSafeAreaInsets();
  const soundIds = useEnabledSoundIds();
  const mixTitle = useMixTitle();
  const isPlaying = useAppStore('playback', isActive);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();

  const widthRatio = Math.min(1, width / FULL_SIZE_WIDTH);
  const ringScale = isStacked ? Math.max(sceneScale, LARGE_TEXT_RING_SCALE) : sceneScale * widthRatio;
  const ringRadius = (RING_SIZE * ringScale) / 2;
  const moonX = (width + Math.min(width, sizes.maxContentWidth)) / 2 - TEXT_MARGIN - ringRadius;
  const moonElevation = MOON_ELEVATION * sceneScale;
  const baseTitleSize = mixTitle.length >= LONG_TITLE.minLength ? LONG_TITLE.size : TITLE_SIZE;
  const titleSize = baseTitleSize * widthRatio * Math.sqrt(sceneScale);
  const textClearance = isStacked
    ? { marginBottom: moonElevation + ringRadius }
    : {
        marginBottom: HILL_ELEVATION * sceneScale,
        marginRight: 2 * ringRadius + spacing.xs,
      };

  return (
    <View style={{ paddingTop: Math.max(insets.top, spacing.xl) * sceneScale }}>
      <NightScene
        width={width}
        moonX={moonX}
        scale={sceneScale}
        soundIds={soundIds}
        isMoonVisible={!isPlaying}
        isAnimated={isPlaying && isVisible && !isMotionReduced}
      />
      <ContentColumn style={[styles.column, { minHeight: MIN_HEIGHT * sceneScale }]}>
        <View style={[{ marginTop: spacing.sm * sceneScale ** 2 }, textClearance]}>
          <AppText variant="overline">{isPlaying ? t('player.playing') : t('appName')}</AppText>
          <AppText
            variant="title"
            role="heading"
            style={{ fontSize: titleSize, lineHeight: titleSize * 1.24 }}
          >
            {soundIds.length > 0 ? mixTitle : t('sounds.emptyTitle')}
          </AppText>
        </View>
      </ContentColumn>
      <View
        style={[
          styles.ring,
          { left: moonX - ringRadius, bottom: moonElevation - ringRadius, height: 2 * ringRadius },
        ]}
      >
        <CountdownRing scale={ringScale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: TEXT_MARGIN },
  ring: { position: 'absolute', aspectRatio: 1 },
});
