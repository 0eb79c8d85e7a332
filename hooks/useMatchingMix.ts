import { findMatchingMix, type SavedMix } from '@/domain/savedMix';

import { useAppStore } from './useAppStore';

/** Returns the saved mix that the switches and sliders match. */
export function useMatchingMix(): SavedMix | undefined {
  const mixes = useAppStore('savedMixes', (state) => state.mixes);
  const lastUsedId = useAppStore('savedMixes', (state) => state.lastUsedId);
  return useAppStore('selection', ({ mix }) => findMatchingMix(mixes, mix, lastUsedId));
}
