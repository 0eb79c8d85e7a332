import * as v from 'valibot';

import { DEFAULT_MIX, MAX_VOLUME, mixSchema, volumeSchema } from './mix';
import { FADE_SECONDS_CHOICES, TIMER_CHOICES } from './timer';

/** Each missing or invalid field takes its default. */
export const preferencesSchema = v.object({
  defaultTimer: v.fallback(v.picklist(TIMER_CHOICES), 'continuous'),
  fadeSeconds: v.fallback(v.picklist(FADE_SECONDS_CHOICES), 4),
  restoreLastMix: v.fallback(v.boolean(), true),
  lastMix: v.fallback(mixSchema, DEFAULT_MIX),
  overallVolume: v.fallback(volumeSchema, MAX_VOLUME),
  hasAnsweredPermissionPrompt: v.fallback(v.boolean(), false),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = v.parse(preferencesSchema, {});
