import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_MIX, type Mix } from '@/domain/mix';
import { IDLE_PLAYBACK, type PlaybackState } from '@/domain/playback';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { SavedMix } from '@/domain/savedMix';
import type { SoundId } from '@/domain/sound';
import type { TimerChoice } from '@/domain/timer';

export interface Toast {
  messageKey:
    | 'soundLoadFailed'
    | 'audioStartFailed'
    | 'recordSaveFailed'
    | 'preferencesReadFailed'
    | 'preferenceSaveFailed';
  soundIds?: SoundId[];
}

export interface StoreStates {
  playback: PlaybackState;
  /** What the Sounds screen has selected, whether or not it plays. */
  selection: { mix: Mix; timerChoice: TimerChoice };
  preferences: Preferences;
  savedMixes: {
    mixes: SavedMix[];
    hasReadError: boolean;
    lastUsedId: string | null;
  };
  /** Typed names by mix ID, kept when their dialog closes without Save or Cancel. */
  nameDrafts: Record<string, string | undefined>;
  /** `revision` increases with each committed write. */
  log: { revision: number; unsavedSessionIds: string[] };
  notices: { toast: Toast | null; isPermissionHintVisible: boolean };
  ads: { isBannerVisible: boolean };
  app: { isReady: boolean; isForeground: boolean; uses24HourClock: boolean };
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

function createValueStore<State>(initialState: NoInfer<State>): StoreApi<State> {
  return createStore<State>(() => initialState);
}

export function createStores(): Stores {
  return {
    playback: createValueStore(IDLE_PLAYBACK),
    selection: createValueStore({ mix: DEFAULT_MIX, timerChoice: DEFAULT_PREFERENCES.defaultTimer }),
    preferences: createValueStore(DEFAULT_PREFERENCES),
    savedMixes: createValueStore({ mixes: [], hasReadError: false, lastUsedId: null }),
    nameDrafts: createValueStore({}),
    log: createValueStore({ revision: 0, unsavedSessionIds: [] }),
    notices: createValueStore({ toast: null, isPermissionHintVisible: false }),
    ads: createValueStore({ isBannerVisible: false }),
    app: createValueStore({ isReady: false, isForeground: false, uses24HourClock: false }),
  };
}
