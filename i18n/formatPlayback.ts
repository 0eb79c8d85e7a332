import type { TFunction } from 'i18next';

import type { ActivePlayback } from '@/domain/playback';
import { sortForTitle, type SoundId } from '@/domain/sound';
import { getRemainingSeconds } from '@/domain/timer';

import { formatCountdown } from './formatDuration';

/** Returns "Rain + Brown", or from four sounds "Rain + Waves + 2 more". */
export function formatMixTitle(t: TFunction, soundIds: SoundId[]): string {
  const names = sortForTitle(soundIds).map((soundId) => t(`soundNames.${soundId}`));
  if (names.length <= 3) return names.join(' + ');
  return [...names.slice(0, 2), t('sounds.moreSounds', { soundCount: names.length - 2 })].join(' + ');
}

/** Returns "42:10 left", "Fading out" or "Continuous". */
export function formatTimerStatus(t: TFunction, { status, timer, lastTickAt }: ActivePlayback): string {
  if (!timer) return t('timer.continuous');
  if (status === 'fading') return t('timer.fading');
  return t('timer.remaining', { time: formatCountdown(getRemainingSeconds(timer, lastTickAt)) });
}
