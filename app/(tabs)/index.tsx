import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MainPlayer } from '@/components/playback/MainPlayer';
import { TimerChips } from '@/components/playback/TimerChips';
import { BannerSlot } from '@/components/sounds/BannerSlot';
import { SceneHeader } from '@/components/sounds/SceneHeader';
import { TileGrid } from '@/components/sounds/TileGrid';
import { Backdrop } from '@/components/ui/Backdrop';
import { ContentColumn } from '@/components/ui/ContentColumn';
import { useAppStore } from '@/hooks/useAppStore';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { useServices } from '@/hooks/useServices';
import { applyOpacity, sceneColors, spacing } from '@/theme';

const [SKY_COLOR] = sceneColors.sky;

export default function SoundsRoute(): ReactNode {
  const { t } = useTranslation();
  const { playbackController } = useServices();
  const { canPinChips } = useResponsiveLayout();
  const insets = useSafeAreaInsets();
  const timerChoice = useAppStore('selection', (state) => state.timerChoice);
  const timerChips = (
    <TimerChips
      label={t('timer.label')}
      selectedValue={timerChoice}
      onSelect={(choice) => playbackController.selectTimer(choice)}
    />
  );

  return (
    <Backdrop>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <SceneHeader />
        <ContentColumn style={styles.tiles}>
          <TileGrid />
          {!canPinChips && timerChips}
        </ContentColumn>
      </ScrollView>
      {/* Keeps the status bar legible when the tiles scroll under it. */}
      <LinearGradient
        colors={[SKY_COLOR, applyOpacity(SKY_COLOR, 0.8), applyOpacity(SKY_COLOR, 0)]}
        style={[styles.statusBarScrim, { height: insets.top + spacing.sm }]}
      />
      <ContentColumn style={styles.dock}>
        {canPinChips && timerChips}
        <MainPlayer />
        <BannerSlot />
      </ContentColumn>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  tiles: { flexGrow: 1, gap: spacing.sm },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  dock: { gap: 6, paddingTop: 6, paddingBottom: spacing.sm },
});
