import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import { getEnabledSounds, type Mix, type SoundVolume, volumeSchema } from './mix';
import { SOUND_IDS } from './sound';

export const MAX_SAVED_MIX_COUNT = 100;
export const MAX_MIX_NAME_LENGTH = 40;

/** The longest emoji has 15 UTF-16 code units. Without a bound, one grapheme can be of any size. */
const MAX_MIX_NAME_CODE_UNITS = MAX_MIX_NAME_LENGTH * 16;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export const savedMixSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  createdAt: v.number(),
  sounds: v.pipe(v.array(v.object({ soundId: v.picklist(SOUND_IDS), volume: volumeSchema })), v.nonEmpty()),
});

export type SavedMix = v.InferOutput<typeof savedMixSchema>;
export type SavedMixError =
  'nameEmpty' | 'nameTooLong' | 'nameDuplicate' | 'noSound' | 'tooManyMixes' | 'writeFailed';

/** Returns null when a mix of `soundCount` sounds can be added to `savedMixes`. */
export function validateNewMix(soundCount: number, savedMixes: SavedMix[]): SavedMixError | null {
  if (soundCount === 0) return 'noSound';
  return savedMixes.length >= MAX_SAVED_MIX_COUNT ? 'tooManyMixes' : null;
}

export function normalizeMixName(input: string): string {
  return input.trim().replace(/\s+/g, ' ');
}

/** Lower case alone would keep "ß" apart from "SS", and "ς" apart from "σ". */
function foldCase(name: string): string {
  return name.normalize('NFKC').toLowerCase().toUpperCase();
}

/** Returns null when the normalized `name` is valid and no mix in `otherMixes` has it. */
export function validateMixName(name: string, otherMixes: SavedMix[]): SavedMixError | null {
  if (!VISIBLE_CHARACTER.test(name)) return 'nameEmpty';
  if (name.length > MAX_MIX_NAME_CODE_UNITS || countGraphemes(name) > MAX_MIX_NAME_LENGTH) {
    return 'nameTooLong';
  }
  const foldedName = foldCase(name);
  return otherMixes.some((other) => foldCase(other.name) === foldedName) ? 'nameDuplicate' : null;
}

/** Returns whether `savedMix` has exactly `enabledSounds`, at the same volumes. */
function matchesSounds(savedMix: SavedMix, enabledSounds: SoundVolume[]): boolean {
  return (
    enabledSounds.length === savedMix.sounds.length &&
    enabledSounds.every(({ soundId, volume }) =>
      savedMix.sounds.some((sound) => sound.soundId === soundId && sound.volume === volume),
    )
  );
}

/** Returns the saved mix that matches `mix`. Among identical ones, `preferredId` wins. */
export function findMatchingMix(
  savedMixes: SavedMix[],
  mix: Mix,
  preferredId: string | null,
): SavedMix | undefined {
  const enabledSounds = getEnabledSounds(mix);
  const matches = savedMixes.filter((savedMix) => matchesSounds(savedMix, enabledSounds));
  return matches.find(({ id }) => id === preferredId) ?? matches[0];
}
