import type { SoundVolume } from '@/domain/mix';

interface StarterMix {
  /** Also the translation key of its name, and its storage key once it is renamed or deleted. */
  id: 'beachFire' | 'softDownpour' | 'steadyStudy' | 'nursery';
  sounds: SoundVolume[];
}

export const STARTER_MIXES: StarterMix[] = [
  {
    id: 'beachFire',
    sounds: [
      { soundId: 'campfire', volume: 55 },
      { soundId: 'waves', volume: 75 },
      { soundId: 'wind', volume: 35 },
    ],
  },
  {
    id: 'softDownpour',
    sounds: [
      { soundId: 'rain', volume: 85 },
      { soundId: 'brown', volume: 40 },
    ],
  },
  {
    id: 'steadyStudy',
    sounds: [
      { soundId: 'pink', volume: 45 },
      { soundId: 'brown', volume: 65 },
    ],
  },
  { id: 'nursery', sounds: [{ soundId: 'white', volume: 40 }] },
];
