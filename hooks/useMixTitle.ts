import { useTranslation } from 'react-i18next';

import { formatMixTitle } from '@/i18n/formatPlayback';

import { useEnabledSoundIds } from './useEnabledSoundIds';
import { useMatchingMix } from './useMatchingMix';

/** Returns the name of the matching saved mix, or else the names of the enabled sounds. */
export function useMixTitle(): string {
  const { t } = useTranslation();
  const soundIds = useEnabledSoundIds();
  return useMatchingMix()?.name ?? formatMixTitle(t, soundIds);
}
