import { randomUUID } from 'node:crypto';
import { AppRegistry, AppState, type AppStateStatus, Platform } from 'react-native';

import type { MemoryDatabase } from '../MemoryDatabase';
import { MemoryStorage } from '../MemoryStorage';
import { getMockContext } from '../routerTesting';
import { audioApiMock } from './audioApiMock';
import { assetMock, notificationsMock, taskManagerMock } from './expoMocks';

type WrapModule = <Module extends object>(module: Module) => Module;

/**
 * Evaluates index.ts with only third-party native modules mocked, and returns the component that it registers.
 * A test file can call it once. `wrapModule` receives each audio, notification and storage module.
 */
export function loadProductionEntry(
  platform: 'android' | 'ios',
  database: MemoryDatabase,
  wrapModule: WrapModule = (module) => module,
) {
  jest.doMock('react-native-audio-api', () => wrapModule(audioApiMock));
  jest.doMock('expo-notifications', () => wrapModule(notificationsMock));
  jest.doMock('expo-task-manager', () => wrapModule(taskManagerMock));
  jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: async () => wrapModule(database) }));
  jest.doMock('@react-native-async-storage/async-storage', () => wrapModule(new MemoryStorage()));
  jest.doMock('expo-asset', () => ({ Asset: assetMock }));
  jest.doMock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  jest.doMock('@expo/metro-runtime', () => ({}));
  jest.replaceProperty(Platform, 'OS', platform);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  // Metro provides require.context. In Jest, every module's require inherits from this prototype.
  Object.getPrototypeOf(require).context = () => getMockContext('./app');
  jest.requireActual('../../../index');
  delete Object.getPrototypeOf(require).context;

  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!;
  return getRootComponent();
}

export function emitAppState(state: AppStateStatus) {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(state);
  }
}
