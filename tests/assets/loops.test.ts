import { readFileSync, statSync } from 'node:fs';

import { SOUND_IDS, type SoundId } from '@/domain/sound';
import { decodeLoop } from '@/scripts/loops/decodeLoop';
import { measureLoudness } from '@/scripts/loops/measurement/loudness';
import { measureMixPeak } from '@/scripts/loops/measurement/peak';
import { measureRepetition } from '@/scripts/loops/measurement/repetition';
import {
  isZeroCrossing,
  measureLevelDeviation,
  measureLevelStep,
  measureSampleStep,
} from '@/scripts/loops/measurement/seam';
import {
  getBandPower,
  getSpectralSlope,
  measureSpectrum,
  type PowerSpectrum,
} from '@/scripts/loops/measurement/spectrum';
import { getLoopPath } from '@/scripts/loops/paths';
import { type Channels, copyChannels } from '@/scripts/loops/signal';

const EXPECTED_LOOPS = [
  { soundId: 'white', durationSeconds: 61, channelCount: 1 },
  { soundId: 'pink', durationSeconds: 62, channelCount: 1 },
  { soundId: 'brown', durationSeconds: 63, channelCount: 1 },
  { soundId: 'rain', durationSeconds: 71, channelCount: 2 },
  { soundId: 'campfire', durationSeconds: 67, channelCount: 1 },
  { soundId: 'waves', durationSeconds: 79, channelCount: 2 },
  { soundId: 'wind', durationSeconds: 65, channelCount: 2 },
] as const;

const EXPECTED_SLOPES = [
  { soundId: 'white', dbPerOctave: 0 },
  { soundId: 'pink', dbPerOctave: -3.01 },
  { soundId: 'brown', dbPerOctave: -6.02 },
] as const;

/** Reads the STREAMINFO block, because decoding hides the sample rate and bit depth of the file. */
function readFlacFormat(soundId: SoundId): { marker: string; sampleRate: number; bitDepth: number } {
  const bytes = readFileSync(getLoopPath(soundId));
  // 20 bits of sample rate, 3 bits of channel count - 1, 5 bits of bit depth - 1.
  const formatBits = bytes.readUInt32BE(18);
  return {
    marker: bytes.toString('ascii', 0, 4),
    sampleRate: formatBits >>> 12,
    bitDepth: ((formatBits >>> 4) & 0b11111) + 1,
  };
}

const loops: Record<string, Channels> = {};

beforeAll(async () => {
  for (const soundId of SOUND_IDS) loops[soundId] = copyChannels(await decodeLoop(soundId));
});

describe.each(EXPECTED_LOOPS)('$soundId loop', ({ soundId, durationSeconds, channelCount }) => {
  test('is 16-bit FLAC at 48 kHz', () => {
    expect(readFlacFormat(soundId)).toEqual({ marker: 'fLaC', sampleRate: 48_000, bitDepth: 16 });
  });

  test(`lasts exactly ${durationSeconds} seconds`, () => {
    expect(loops[soundId][0].length).toBe(durationSeconds * 48_000);
  });

  test(`has a channel count of ${channelCount}`, () => {
    expect(loops[soundId].length).toBe(channelCount);
  });

  test('is within 0.5 LU of -24 LUFS', () => {
    const lufs = measureLoudness(loops[soundId]);

    expect(lufs).toBeGreaterThanOrEqual(-24.5);
    expect(lufs).toBeLessThanOrEqual(-23.5);
  });

  test('starts at a zero crossing in every channel', () => {
    expect(loops[soundId].every((samples) => isZeroCrossing(samples, 0))).toBe(true);
  });

  test('has a sample step across the wrap within the 99.9th percentile', () => {
    for (const samples of loops[soundId]) {
      const { atSeam, baseline } = measureSampleStep(samples);

      expect(atSeam).toBeLessThanOrEqual(baseline);
    }
  });

  test('has a level step across the wrap within the 95th percentile', () => {
    const { atSeam, baseline } = measureLevelStep(loops[soundId]);

    expect(atSeam).toBeLessThanOrEqual(baseline);
  });

  test('deviates from its median level no more at the wrap than elsewhere', () => {
    const { atSeam, baseline } = measureLevelDeviation(loops[soundId]);

    expect(atSeam).toBeLessThanOrEqual(baseline);
  });

  test('has an autocorrelation of at most 0.25 at lags of 1 second or more', () => {
    expect(measureRepetition(loops[soundId])).toBeLessThanOrEqual(0.25);
  });
});

describe.each(EXPECTED_SLOPES)('$soundId noise spectrum', ({ soundId, dbPerOctave }) => {
  let spectrum: PowerSpectrum;

  beforeAll(() => {
    spectrum = measureSpectrum(loops[soundId][0]);
  });

  test(`has a slope of ${dbPerOctave} dB per octave from 100 Hz to 10 kHz`, () => {
    expect(Math.abs(getSpectralSlope(spectrum, 100, 10_000) - dbPerOctave)).toBeLessThanOrEqual(0.05);
  });

  test('has less than -60 dB of its power between DC and 15 Hz', () => {
    expect(getBandPower(spectrum, 0, 15) / getBandPower(spectrum, 0, 24_000)).toBeLessThan(1e-6);
  });
});

describe('all seven loops', () => {
  test('peak below full scale when mixed at volume 100 for 10 minutes', () => {
    expect(measureMixPeak(Object.values(loops), 600)).toBeLessThan(1);
  });

  test('total at most 40 MB', () => {
    const fileSizes = SOUND_IDS.map((soundId) => statSync(getLoopPath(soundId)).size);

    expect(fileSizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(40_000_000);
  });
});
