import * as v from 'valibot';

import { SOUND_IDS, type SoundId } from './sound';

export const MAX_VOLUME = 100;
const DEFAULT_VOLUME = 70;

export interface SoundVolume {
  soundId: SoundId;
  volume: number;
}

interface MixSetting extends SoundVolume {
  enabled: boolean;
}

/** One setting for each sound, in catalogue order. */
export type Mix = MixSetting[];

export const DEFAULT_MIX: Mix = SOUND_IDS.map((soundId) => ({
  soundId,
  enabled: false,
  volume: DEFAULT_VOLUME,
}));

export const volumeSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_VOLUME));

const mixSettingSchema = v.object({
  soundId: v.picklist(SOUND_IDS),
  enabled: v.fallback(v.boolean(), false),
  volume: v.fallback(volumeSchema, DEFAULT_VOLUME),
});

/** Replaces each missing or invalid setting with its default and keeps the valid ones. */
export const mixSchema = v.pipe(
  v.array(v.fallback(v.nullable(mixSettingSchema), null)),
  v.transform((settings): Mix =>
    DEFAULT_MIX.map(
      (defaultSetting) =>
        settings.find((setting) => setting?.soundId === defaultSetting.soundId) ?? defaultSetting,
    ),
  ),
);

export function getEnabledSounds(mix: Mix): SoundVolume[] {
  return mix.filter(({ enabled }) => enabled).map(({ soundId, volume }) => ({ soundId, volume }));
}

export function getEnabledSoundIds(mix: Mix): SoundId[] {
  return getEnabledSounds(mix).map(({ soundId }) => soundId);
}

export function updateSetting(mix: Mix, soundId: SoundId, changes: Partial<MixSetting>): Mix {
  return mix.map((setting) => (setting.soundId === soundId ? { ...setting, ...changes } : setting));
}

/** Enables exactly `sounds`. Every other sound is disabled and keeps its volume. */
export function replaceEnabledSounds(mix: Mix, sounds: SoundVolume[]): Mix {
  return mix.map((setting) => {
    const sound = sounds.find(({ soundId }) => soundId === setting.soundId);
    return sound ? { ...sound, enabled: true } : { ...setting, enabled: false };
  });
}
