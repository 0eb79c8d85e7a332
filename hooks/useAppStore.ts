import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { StoreStates } from '@/stores/createStores';

import { useServices } from './useServices';

/** Re-renders when the result of `selector` changes, by shallow comparison. */
export function useAppStore<Name extends keyof StoreStates, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useServices().stores[name];
  return useStore(store, useShallow(selector));
}
