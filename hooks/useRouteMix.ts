import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { SavedMix } from '@/domain/savedMix';

import { useServices } from './useServices';

/** Returns the saved mix named by the route's `mixId` parameter, as it was when the route opened. */
export function useRouteMix(): SavedMix | undefined {
  const { mixId } = useLocalSearchParams<{ mixId?: string }>();
  const { stores } = useServices();
  const [savedMix] = useState(() => stores.savedMixes.getState().mixes.find(({ id }) => id === mixId));
  return savedMix;
}
