import { isActive, type PlaybackState, TICK_TIMEOUT_MS } from '@/domain/playback';
import type { Stores } from '@/stores/createStores';

function getLastTickTime(state: PlaybackState): number | null {
  return isActive(state) ? state.lastTickAt : null;
}

/**
 * Calls `onTimeout` when no tick arrives for `TICK_TIMEOUT_MS` in the foreground.
 * This is playback's only JavaScript timer, and it is never set in the background.
 */
export function startTickWatchdog(stores: Stores, onTimeout: () => void): void {
  let timeoutId: ReturnType<typeof setTimeout> | null = null;

  function restartTimeout(): void {
    if (timeoutId !== null) clearTimeout(timeoutId);
    const shouldWatch = isActive(stores.playback.getState()) && stores.app.getState().isForeground;
    timeoutId = shouldWatch ? setTimeout(onTimeout, TICK_TIMEOUT_MS) : null;
  }

  stores.app.subscribe(restartTimeout);
  stores.playback.subscribe((current, previous) => {
    if (getLastTickTime(current) !== getLastTickTime(previous)) restartTimeout();
  });
}
