import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GlyphName } from '@/components/ui/AppIcon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_VOLUME } from '@/domain/mix';
import { getTimer } from '@/domain/playback';
import { useAppStore } from '@/hooks/useAppStore';
import { useDateLocale } from '@/hooks/useDateLocale';
import { useEnabledSoundIds } from '@/hooks/useEnabledSoundIds';
import { formatTimeOfDay } from '@/i18n/formatDate';
import { colors } from '@/theme';

import { PlayerPill } from './PlayerPill';

function getVolumeIcon(volume: number): GlyphName {
  if (volume === 0) return 'volume-off';
  return volume < MAX_VOLUME ? 'volume-down' : 'volume-up';
}

function usePlayerText(): { title: string; caption: string } {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const soundCount = useEnabledSoundIds().length;
  const timerChoice = useAppStore('selection', (state) => state.timerChoice);
  const status = useAppStore('playback', (state) => state.status);
  const timer = useAppStore('playback', getTimer);

  if (status === 'starting')
    return { title: t('player.startingTitle'), caption: t('player.startingCaption') };
  if (status === 'fading') return { title: t('timer.fading'), caption: t('player.fadingCaption') };
  if (status === 'playing') {
    const title = timer
      ? t('player.timedTitle', { time: formatTimeOfDay(dateLocale, timer.endsAt) })
      : t('player.continuousTitle');
    return { title, caption: t('player.playingCaption') };
  }
  if (soundCount === 0) return { title: t('player.emptyTitle'), caption: t('player.emptyCaption') };
  const caption =
    timerChoice === 'continuous'
      ? t('player.readyContinuousCaption')
      : t('player.readyTimedCaption', { minutes: timerChoice });
  return { title: t('player.readyTitle', { count: soundCount }), caption };
}

/** The player on the Sounds screen. */
export function MainPlayer(): ReactNode {
  const { t } = useTranslation();
  const { title, caption } = usePlayerText();
  const volume = useAppStore('preferences', (state) => state.overallVolume);
  const volumeButton = (
    <IconButton
      icon={getVolumeIcon(volume)}
      color={volume === 0 ? colors.warning : colors.accentText}
      label={t('overallVolume.title')}
      accessibilityHint={t('overallVolume.hint', { volume })}
      onPress={() => router.navigate('/volume')}
    />
  );
  return (
    <PlayerPill
      title={title}
      caption={volume === 0 ? t('player.mutedCaption') : caption}
      accessory={volumeButton}
    />
  );
}
