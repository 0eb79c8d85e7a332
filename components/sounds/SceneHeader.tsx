import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CountdownRing } from '@/components/playback/CountdownRing';
import { NightScene } from '@/components/scene/NightScene';
import { AppText } from '@/components/ui/AppText';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { isActive } from '@/domain/playback';
import { useAppStore } from '@/hooks/useAppStore';
import { useEnabledSoundIds } from '@/hooks/useEnabledSoundIds';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useMixTitle } from '@/hooks/useMixTitle';

import { useHeaderLayout } from './useHeaderLayout';

export function SceneHeader(): ReactNode {
  const { t } = useTranslation();
  const soundIds = useEnabledSoundIds();
  const mixTitle = useMixTitle();
  const { sceneProps, ringScale, styles } = useHeaderLayout(mixTitle.length);
  const isPlaying = useAppStore('playback', isActive);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.header}>
      <NightScene
        {...sceneProps}
        soundIds={soundIds}
        isMoonVisible={!isPlaying}
        isAnimated={isPlaying && isVisible && !isMotionReduced}
      />
      <ContentColumn style={styles.column}>
        <View style={styles.text}>
          <AppText variant="overline">{isPlaying ? t('player.playing') : t('appName')}</AppText>
          <AppText variant="title" role="heading" style={styles.title}>
            {soundIds.length > 0 ? mixTitle : t('sounds.emptyTitle')}
          </AppText>
        </View>
      </ContentColumn>
      <View style={styles.ring}>
        <CountdownRing scale={ringScale} />
      </View>
    </View>
  );
}
