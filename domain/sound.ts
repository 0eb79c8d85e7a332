const NOISE_SOUND_IDS = ['white', 'pink', 'brown'] as const;
const NATURE_SOUND_IDS = ['rain', 'campfire', 'waves', 'wind'] as const;

/** The catalogue order. */
export const SOUND_IDS = [...NOISE_SOUND_IDS, ...NATURE_SOUND_IDS] as const;

export type SoundId = (typeof SOUND_IDS)[number];

/** The sample rate of every loop. Resampling on load would break the loop point. */
export const SAMPLE_RATE_HZ = 48_000;

/** Returns `soundIds` in the order of a mix title: nature sounds, then noises. */
export function sortForTitle(soundIds: readonly SoundId[]): SoundId[] {
  return [...NATURE_SOUND_IDS, ...NOISE_SOUND_IDS].filter((soundId) => soundIds.includes(soundId));
}
