import { randomUUID } from 'node:crypto';

import { DatabaseFaultInjector } from '@/dev/DatabaseFaultInjector';
import { FakeAdProvider } from '@/dev/FakeAdProvider';
import { FakeAudioPlatform } from '@/dev/FakeAudioPlatform';
import { FakeClock } from '@/dev/FakeClock';
import { FakeNotificationPlatform } from '@/dev/FakeNotificationPlatform';
import type { SoundId } from '@/domain/sound';
import type { TimerChoice } from '@/domain/timer';
import { createServices, type Services } from '@/services/createServices';

import { FakeAudioContext } from './FakeAudioContext';
import { FakeDevice } from './FakeDevice';
import { MemoryDatabase } from './MemoryDatabase';
import { MemoryStorage } from './MemoryStorage';
import { createDeferred, flushPromises } from './promises';
import { START_TIME } from './time';

/** The real services on fake hardware. Its storage, database and notification outlive the app's process. */
export class TestPhone {
  services!: Services;
  databaseFaults = new DatabaseFaultInjector();
  readonly clock = new FakeClock(() => START_TIME);
  readonly storage = new MemoryStorage();
  readonly device = new FakeDevice();
  readonly notificationPlatform = new FakeNotificationPlatform();
  readonly adProvider = new FakeAdProvider();
  readonly logError = jest.fn();
  readonly audioContexts: FakeAudioContext[] = [];
  readonly audioPlatform = new FakeAudioPlatform(this, this.clock);
  private decodingBarrier = Promise.resolve();

  constructor(readonly database: MemoryDatabase) {}

  createContext() {
    this.audioContexts.push(new FakeAudioContext(() => this.clock.getTime()));
    return this.audioContext;
  }

  async decodeSound(soundId: SoundId) {
    await this.decodingBarrier;
    return { soundId, length: 1, numberOfChannels: 1 };
  }

  /** Returns a function that lets decoding continue. */
  blockDecoding() {
    const { promise, resolve } = createDeferred();
    this.decodingBarrier = promise;
    return () => this.runAction(resolve);
  }

  /** Runs `action`, then the asynchronous work that it started. */
  async runAction(action: (services: Services) => unknown) {
    action(this.services);
    await flushPromises();
  }

  launchApp() {
    const { audioPlatform, notificationPlatform, adProvider, storage, device, clock, logError } = this;
    const database = this.databaseFaults.wrapDatabase(this.database);
    return this.runAction(() => {
      this.services = createServices({
        audioPlatform,
        notificationPlatform,
        adProvider,
        storage,
        device,
        clock,
        logError,
        BannerContent: () => null,
        openDatabase: async () => database,
        createId: randomUUID,
      });
    });
  }

  /** Disconnects the running services from the hardware without letting them react. */
  async killApp() {
    this.databaseFaults.mode = 'unresponsive';
    this.databaseFaults = new DatabaseFaultInjector();
    await flushPromises();
    this.clock.tickListeners.clear();
    this.audioPlatform.interruptionListeners.clear();
    for (const context of this.audioContexts) context.isClosed = true;
    jest.clearAllTimers();
    this.decodingBarrier = Promise.resolve();
    this.database.rollBackOpenTransaction();
  }

  async relaunchApp() {
    await this.killApp();
    await this.launchApp();
  }

  setSoundEnabled(soundId: SoundId, enabled: boolean) {
    return this.runAction(({ mixController }) => mixController.setSoundEnabled(soundId, enabled));
  }

  selectTimer(timerChoice: TimerChoice) {
    return this.runAction(({ playbackController }) => playbackController.selectTimer(timerChoice));
  }

  async playSounds(soundIds: readonly SoundId[], timerChoice: TimerChoice = 'continuous') {
    for (const soundId of soundIds) await this.setSoundEnabled(soundId, true);
    await this.selectTimer(timerChoice);
    await this.runAction(({ playbackController }) => playbackController.startPlayback());
  }

  stopPlayback() {
    return this.runAction(({ playbackController }) => playbackController.stopPlayback('user'));
  }

  closeSummary() {
    return this.runAction(({ playbackController }) => playbackController.closeSummary());
  }

  /** Delivers the audio thread's ticks. JavaScript timers stay frozen, as on a locked Android phone. */
  advanceTime(durationMs: number) {
    return this.runAction(() => this.clock.advanceTime(durationMs));
  }

  advanceJavaScriptTimers(durationMs: number) {
    return this.runAction(() => jest.advanceTimersByTime(durationMs));
  }

  /** Changes the wall clock and not the audio clock. */
  adjustWallClock(offsetMs: number) {
    this.clock.shiftTime(offsetMs);
    for (const context of this.audioContexts) context.originMs += offsetMs;
  }

  setForeground(isForeground: boolean) {
    return this.runAction(() => this.device.setForeground(isForeground));
  }

  get audioContext() {
    return this.audioContexts.at(-1)!;
  }

  getStatus() {
    return this.services.stores.playback.getState().status;
  }

  getToast() {
    return this.services.stores.notices.getState().toast;
  }

  getAudibleLevels(): Partial<Record<SoundId, number>> {
    return Object.assign({}, ...this.audioContexts.map((context) => context.getAudibleLevels()));
  }

  listSessions() {
    return this.database.selectRows('SELECT * FROM sessions ORDER BY rowid');
  }

  listSegments() {
    return this.database.selectRows('SELECT * FROM sound_segments ORDER BY started_at, sound_id');
  }
}

export async function createTestPhone(database?: MemoryDatabase) {
  jest.useFakeTimers();
  return new TestPhone(database ?? (await MemoryDatabase.open()));
}

export async function launchTestPhone() {
  const phone = await createTestPhone();
  await phone.launchApp();
  return phone;
}

export async function startTestPlayback(soundIds: readonly SoundId[], timerChoice?: TimerChoice) {
  const phone = await launchTestPhone();
  await phone.playSounds(soundIds, timerChoice);
  return phone;
}
