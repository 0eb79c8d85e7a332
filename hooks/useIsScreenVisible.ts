import { useIsFocused } from 'expo-router';

import { useAppStore } from './useAppStore';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppStore('app', (state) => state.isForeground && isFocused);
}
