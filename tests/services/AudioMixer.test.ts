import { OfflineAudioContext } from 'node-web-audio-api';

import { SAMPLE_RATE_HZ } from '@/domain/sound';
import { decodeLoop } from '@/scripts/loops/decodeLoop';
import { AudioMixer, type MixerInput } from '@/services/audio/AudioMixer';

import { measureBandPower } from '../support/measureBandPower';

const OCTAVE_LOW_EDGES_HZ = [22, 44, 88, 177, 354, 707, 1414, 2828, 5657];
/** A constant signal that changes faster than this from one sample to the next would click. */
const MAX_SAMPLE_STEP = 0.001;

type TimedCommand = [seconds: number, runCommand: (mixer: AudioMixer) => void];

let rain: Omit<MixerInput, 'level'>;
let brown: Omit<MixerInput, 'level'>;
/** Every sample is 1, so the output equals the mixer's gain. */
let constant: Omit<MixerInput, 'level'>;

beforeAll(async () => {
  rain = { soundId: 'rain', buffer: await decodeLoop('rain') };
  brown = { soundId: 'brown', buffer: await decodeLoop('brown') };
  const buffer = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).createBuffer(
    1,
    SAMPLE_RATE_HZ,
    SAMPLE_RATE_HZ,
  );
  buffer.getChannelData(0).fill(1);
  constant = { soundId: 'white', buffer };
});

/**
 * Runs each command with `currentTime` at its time, renders, and returns the left channel.
 * Keep one sound's level changes within 0.25 s of each other: once a `setTargetAtTime` has converged,
 * node-web-audio-api evaluates the next queued one before its start time.
 */
async function renderMixer(durationSeconds: number, commands: TimedCommand[]) {
  const offlineContext = new OfflineAudioContext(2, durationSeconds * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
  const context = {
    currentTime: 0,
    destination: offlineContext.destination,
    createGain: () => offlineContext.createGain(),
    createBufferSource: () => offlineContext.createBufferSource(),
  };
  const mixer = new AudioMixer(context);
  for (const [seconds, runCommand] of commands) {
    context.currentTime = seconds;
    runCommand(mixer);
  }
  return (await offlineContext.startRendering()).getChannelData(0).slice();
}

function renderInputs(inputs: MixerInput[], durationSeconds = 6) {
  return renderMixer(durationSeconds, [[0, (mixer) => mixer.setInputs(inputs)]]);
}

function getMaxDeviation(samples: Float32Array, getExpectedSample: (index: number) => number) {
  return samples.reduce(
    (max, sample, index) => Math.max(max, Math.abs(sample - getExpectedSample(index))),
    0,
  );
}

const getMaxStep = (samples: Float32Array) =>
  getMaxDeviation(samples, (index) => samples[Math.max(index - 1, 0)]);
const sliceSeconds = (samples: Float32Array, start: number, end: number) =>
  samples.slice(start * SAMPLE_RATE_HZ, end * SAMPLE_RATE_HZ);

describe('Rain at 80 with Brown at 30', () => {
  let rainAlone: Float32Array;
  let brownAlone: Float32Array;

  const createInputs = (rainLevel: number) => [
    { ...rain, level: rainLevel },
    { ...brown, level: 0.3 },
  ];

  beforeAll(async () => {
    rainAlone = await renderInputs([{ ...rain, level: 0.8 }]);
    brownAlone = await renderInputs([{ ...brown, level: 0.3 }]);
  });

  test('the output is the sum of both sounds', async () => {
    const output = await renderInputs(createInputs(0.8));

    expect(getMaxDeviation(output, (index) => rainAlone[index] + brownAlone[index])).toBeLessThan(1e-6);
  });

  test('each sound is the louder one in some octave band', () => {
    const louderSoundIds = OCTAVE_LOW_EDGES_HZ.map((lowHz) =>
      measureBandPower(rainAlone, lowHz, 2 * lowHz) > measureBandPower(brownAlone, lowHz, 2 * lowHz)
        ? 'rain'
        : 'brown',
    );

    expect(new Set(louderSoundIds)).toEqual(new Set(['rain', 'brown']));
  });

  test("halving Rain's volume during play halves Rain and leaves Brown unchanged", async () => {
    const output = await renderMixer(6, [
      [0, (mixer) => mixer.setInputs(createInputs(0.8))],
      [0.25, (mixer) => mixer.setInputs(createInputs(0.4))],
    ]);

    const [actual, rainPart, brownPart] = [output, rainAlone, brownAlone].map((samples) =>
      sliceSeconds(samples, 2, 6),
    );
    expect(getMaxDeviation(actual, (index) => rainPart[index] / 2 + brownPart[index])).toBeLessThan(1e-5);
  });
});

test.each(['rain', 'brown'] as const)(
  '%s continues sample-exactly across its loop point',
  async (soundId) => {
    const buffer = await decodeLoop(soundId);
    const loop = buffer.getChannelData(0).slice();

    const output = await renderInputs([{ soundId, buffer, level: 1 }], buffer.duration + 1);

    const aroundLoopPoint = sliceSeconds(output, buffer.duration - 1, buffer.duration + 1);
    const getLoopSample = (index: number) => loop[(loop.length - SAMPLE_RATE_HZ + index) % loop.length];
    expect(getMaxDeviation(aroundLoopPoint, getLoopSample)).toBeLessThan(1e-5);
  },
);

test('a sound is never louder than its level, from its first sample', async () => {
  const output = await renderInputs([{ ...constant, level: 0.2 }], 1);

  expect(getMaxDeviation(output, () => 0)).toBeCloseTo(0.2, 5);
});

test('turning a sound on, changing its volume and turning it off do not click', async () => {
  const output = await renderMixer(1, [
    [0, (mixer) => mixer.setInputs([{ ...constant, level: 0.3 }])],
    [0.25, (mixer) => mixer.setInputs([{ ...constant, level: 1 }])],
    [0.5, (mixer) => mixer.setInputs([])],
  ]);

  expect(getMaxStep(output)).toBeLessThan(MAX_SAMPLE_STEP);
  expect([output[0], output.at(-1)]).toEqual([0, 0]);
});

describe('a 4-second fade that starts after 2 seconds', () => {
  const scheduleFade: TimedCommand = [
    0,
    (mixer) => mixer.scheduleFade({ delaySeconds: 2, durationSeconds: 4 }),
  ];

  test('lowers Rain linearly', async () => {
    const unfaded = sliceSeconds(await renderInputs([{ ...rain, level: 0.8 }]), 2, 6);

    const output = await renderMixer(6, [
      [0, (mixer) => mixer.setInputs([{ ...rain, level: 0.8 }])],
      scheduleFade,
    ]);

    const getFadedSample = (index: number) => unfaded[index] * (1 - index / unfaded.length);
    expect(getMaxDeviation(sliceSeconds(output, 2, 6), getFadedSample)).toBeLessThan(1e-5);
  });

  test('is silent afterwards, also for a sound turned on during the fade', async () => {
    const output = await renderMixer(7, [
      [0, (mixer) => mixer.setInputs([{ ...rain, level: 0.8 }])],
      scheduleFade,
      [
        4,
        (mixer) =>
          mixer.setInputs([
            { ...rain, level: 1 },
            { ...brown, level: 1 },
          ]),
      ],
    ]);

    expect(getMaxDeviation(sliceSeconds(output, 6, 7), () => 0)).toBe(0);
  });

  test('returns smoothly from its current level to full level when it is cancelled', async () => {
    const output = await renderMixer(7, [
      [0, (mixer) => mixer.setInputs([{ ...constant, level: 1 }])],
      scheduleFade,
      [4, (mixer) => mixer.scheduleFade(null)],
    ]);

    expect(output[4 * SAMPLE_RATE_HZ + 1]).toBeCloseTo(0.5, 2);
    expect(getMaxStep(sliceSeconds(output, 4, 7))).toBeLessThan(MAX_SAMPLE_STEP);
    expect(output.at(-1)).toBeCloseTo(1, 5);
  });
});
