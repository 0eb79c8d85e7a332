import brown from '@/assets/sounds/brown.flac';
import campfire from '@/assets/sounds/campfire.flac';
import pink from '@/assets/sounds/pink.flac';
import rain from '@/assets/sounds/rain.flac';
import waves from '@/assets/sounds/waves.flac';
import white from '@/assets/sounds/white.flac';
import wind from '@/assets/sounds/wind.flac';
import type { SoundId } from '@/domain/sound';

export const SOUND_ASSETS: Record<SoundId, number> = { white, pink, brown, rain, campfire, waves, wind };
