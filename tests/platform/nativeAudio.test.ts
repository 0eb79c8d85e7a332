import { Platform } from 'react-native';

import { nativeAudio } from '@/platform/nativeAudio';

import {
  audioApiMock,
  audioContexts,
  emitAudioEvent,
  emitLoopEnded,
  eventListeners,
  resetAudioApiMock,
} from '../support/native/audioApiMock';

jest.mock('react-native-audio-api', () => jest.requireActual('../support/native/audioApiMock').audioApiMock);
jest.mock('expo-asset', () => ({ Asset: jest.requireActual('../support/native/expoMocks').assetMock }));

const { AudioManager, AudioContext, decodeAudioData } = audioApiMock;
const listeners = { onTick: jest.fn(), onInterruption: jest.fn() };

function expectAudioSessionReleased() {
  expect(eventListeners.size).toBe(0);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetAudioApiMock();
});

test('a sound is decoded from its file URI at 48 kHz', async () => {
  await nativeAudio.loadSoundBuffer('rain');

  expect(decodeAudioData).toHaveBeenCalledWith('file:///app%20data/rain.flac', 48_000);
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test('opening activates a playback session with audio focus, and a 48 kHz context', async () => {
    await nativeAudio.openOutput(listeners);

    expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: [],
    });
    expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith('gain');
    expect(AudioManager.setAudioSessionActivity).toHaveBeenCalledWith(true);
    expect(audioContexts).toMatchObject([{ options: { sampleRate: 48_000 } }]);
  });

  test('a connected, looping 1-second source delivers the ticks', async () => {
    const { context } = await nativeAudio.openOutput(listeners);

    emitLoopEnded();

    expect(audioContexts[0].sources).toMatchObject([
      { buffer: { length: 48_000 }, loop: true, startTime: 0, output: context.destination },
    ]);
    expect(listeners.onTick).toHaveBeenCalledTimes(1);
  });

  test('closing releases the tick, the context and the audio session', async () => {
    const output = await nativeAudio.openOutput(listeners);

    await output.close();

    expect(audioContexts).toMatchObject([{ isClosed: true, sources: [{ onLoopEnded: null }] }]);
    expectAudioSessionReleased();
  });

  test('a context that fails to close does not keep the audio session', async () => {
    const output = await nativeAudio.openOutput(listeners);
    jest.spyOn(audioContexts[0], 'close').mockRejectedValueOnce(new Error('close failed'));

    await expect(output.close()).rejects.toThrow('close failed');

    expectAudioSessionReleased();
  });

  test('a context that fails to resume leaves nothing open', async () => {
    jest.spyOn(AudioContext.prototype, 'resume').mockRejectedValueOnce(new Error('resume failed'));

    await expect(nativeAudio.openOutput(listeners)).rejects.toThrow('resume failed');

    expect(audioContexts).toMatchObject([{ isClosed: true }]);
    expectAudioSessionReleased();
  });
});

test('a refusal of audio focus while the output opens is reported as an interruption', async () => {
  AudioManager.observeAudioInterruptions.mockImplementationOnce(() =>
    emitAudioEvent('interruption', { type: 'began' }),
  );

  await nativeAudio.openOutput(listeners);

  expect(listeners.onInterruption).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'interruption', { type: 'began' }, 1],
  ['android', 'duck', {}, 0],
  ['android', 'routeChange', {}, 1],
  ['ios', 'interruption', { type: 'began' }, 1],
  ['ios', 'interruption', { type: 'ended', shouldResume: true }, 0],
  ['ios', 'routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['ios', 'routeChange', { reason: 'NewDeviceAvailable' }, 0],
] as const)(
  'on %s, %s with %j reports %i interruptions',
  async (platform, eventName, payload, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await nativeAudio.openOutput(listeners);

    await emitAudioEvent(eventName, payload);

    expect(listeners.onInterruption).toHaveBeenCalledTimes(expectedCount);
  },
);
