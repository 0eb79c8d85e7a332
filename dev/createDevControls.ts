import type { SoundId } from '@/domain/sound';
import type { Services } from '@/services/createServices';

import type { BrowserAudioBackend } from './BrowserAudioBackend';
import { createSampleSessions } from './createSampleSessions';
import type { DatabaseFaultInjector, DatabaseMode } from './DatabaseFaultInjector';
import type { AdMode, FakeAdProvider } from './FakeAdProvider';
import type { FakeAudioPlatform } from './FakeAudioPlatform';
import type { FakeClock } from './FakeClock';
import type { FakeNotificationPlatform } from './FakeNotificationPlatform';
import { insertSessions } from './insertSessions';

/** For the browser console and Playwright. docs/development.md describes each function. */
interface DevControls {
  advanceTime(durationMs: number): Promise<void>;
  pressNotificationStop(): Promise<void>;
  emitInterruption(): void;
  disconnectHeadphones(): void;
  getNotificationText(): string | null;
  setAdMode(mode: AdMode): void;
  failSoundLoad(soundId: SoundId): void;
  denyNotificationPermission(): void;
  seedHistory(dayCount: number): Promise<void>;
  failAudioStart(): void;
  failRender(): void;
  setDatabaseMode(mode: DatabaseMode): void;
}

declare global {
  var devControls: DevControls;
}

interface Fakes {
  audioPlatform: FakeAudioPlatform;
  notificationPlatform: FakeNotificationPlatform;
  adProvider: FakeAdProvider;
  clock: FakeClock;
  createId: () => string;
  audioBackend: BrowserAudioBackend;
  databaseFaults: DatabaseFaultInjector;
}

export function createDevControls(services: Services, fakes: Fakes): DevControls {
  const { adScheduler, logDatabase, sessionRecorder, stores } = services;
  const { audioPlatform, notificationPlatform, adProvider, clock, createId, audioBackend, databaseFaults } =
    fakes;
  return {
    async advanceTime(durationMs) {
      // A sound that is still decoding would miss the whole of durationMs.
      while (audioBackend.isDecoding || stores.playback.getState().status === 'starting') {
        await new Promise((resolve) => setTimeout(resolve, 10));
      }
      clock.advanceTime(durationMs);
      await sessionRecorder.flushWrites();
    },
    pressNotificationStop: () => notificationPlatform.pressStop(),
    emitInterruption: () => audioPlatform.emitInterruption(),
    disconnectHeadphones: () => audioPlatform.emitInterruption(),
    getNotificationText: () => notificationPlatform.text,
    setAdMode(mode) {
      adProvider.mode = mode;
      adScheduler.refreshAds();
    },
    failSoundLoad(soundId) {
      audioPlatform.failingSoundIds.add(soundId);
    },
    denyNotificationPermission() {
      notificationPlatform.isPermissionGranted = false;
    },
    failAudioStart() {
      audioPlatform.shouldFailToOpen = true;
    },
    failRender() {
      adProvider.shouldThrowInRender = true;
      this.setAdMode('success');
    },
    setDatabaseMode(mode) {
      databaseFaults.mode = mode;
    },
    async seedHistory(dayCount) {
      await insertSessions(logDatabase, createSampleSessions(dayCount, clock.getTime(), createId));
      stores.log.setState(({ revision }) => ({ revision: revision + 1 }));
    },
  };
}
