import { getEnabledSoundIds } from '@/domain/mix';
import type { SoundId } from '@/domain/sound';

import { useAppStore } from './useAppStore';

export function useEnabledSoundIds(): SoundId[] {
  return useAppStore('selection', ({ mix }) => getEnabledSoundIds(mix));
}
