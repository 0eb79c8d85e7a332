import { useSyncExternalStore } from 'react';

import { type ActivePlayback, isActive } from '@/domain/playback';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

function skipSubscription(): () => void {
  return () => {};
}

/** Re-renders on every tick in the foreground, and on none in the background. */
export function useActivePlayback(): ActivePlayback | null {
  const { playback } = useServices().stores;
  const isForeground = useAppStore('app', (state) => state.isForeground);
  const state = useSyncExternalStore(isForeground ? playback.subscribe : skipSubscription, playback.getState);
  return isActive(state) ? state : null;
}
