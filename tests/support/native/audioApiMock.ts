import type { SoundId } from '@/domain/sound';

import { FakeAudioContext } from '../FakeAudioContext';

type Listener = (payload: object) => unknown;

export const audioContexts: MockAudioContext[] = [];
export const eventListeners = new Set<{ eventName: string; listener: Listener }>();

function addListener(eventName: string, listener: Listener) {
  const entry = { eventName, listener };
  eventListeners.add(entry);
  return { remove: () => eventListeners.delete(entry) };
}

export function emitAudioEvent(eventName: string, payload = {}) {
  return Promise.all(
    [...eventListeners].map((entry) => entry.eventName === eventName && entry.listener(payload)),
  );
}

/** Emits `onLoopEnded` on each open context, and returns the number of callbacks that it ran. */
export function emitLoopEnded() {
  const sources = audioContexts.flatMap((context) => (context.isClosed ? [] : context.sources));
  const callbacks = sources.flatMap(({ onLoopEnded }) => onLoopEnded ?? []);
  for (const callback of callbacks) callback();
  return callbacks.length;
}

class MockAudioContext extends FakeAudioContext {
  constructor(readonly options: { sampleRate: number }) {
    super(() => Date.now());
    audioContexts.push(this);
  }

  async resume() {}

  createBuffer(numberOfChannels: number, length: number) {
    return { numberOfChannels, length };
  }
}

/** The exports of react-native-audio-api that the app uses. */
export const audioApiMock = {
  AudioContext: MockAudioContext,
  decodeAudioData: jest.fn(async (uri: string) => ({
    soundId: uri.match(/(\w+)\.flac$/)![1] as SoundId,
    length: 1,
    numberOfChannels: 1,
  })),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    addSystemEventListener: addListener,
  },
  PlaybackNotificationManager: {
    show: jest.fn(),
    hide: jest.fn(),
    enableControl: jest.fn(),
    addEventListener: addListener,
  },
};

export function resetAudioApiMock() {
  audioContexts.length = 0;
  eventListeners.clear();
}
