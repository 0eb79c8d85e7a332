import type { TFunction } from 'i18next';

import { MAX_MIX_NAME_LENGTH, MAX_SAVED_MIX_COUNT, type SavedMixError } from '@/domain/savedMix';

export function formatSavedMixError(t: TFunction, error: SavedMixError): string {
  return t(`mixes.errors.${error}`, { maxNameLength: MAX_MIX_NAME_LENGTH, maxMixCount: MAX_SAVED_MIX_COUNT });
}
