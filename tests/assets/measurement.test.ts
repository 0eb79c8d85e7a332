import { SAMPLE_RATE_HZ } from '@/domain/sound';
import { measureLoudness } from '@/scripts/loops/measurement/loudness';
import { measureMixPeak } from '@/scripts/loops/measurement/peak';
import { measureRepetition } from '@/scripts/loops/measurement/repetition';
import {
  isZeroCrossing,
  measureLevelDeviation,
  measureLevelStep,
  measureSampleStep,
} from '@/scripts/loops/measurement/seam';
import { getSpectralSlope, measureSpectrum } from '@/scripts/loops/measurement/spectrum';
import { toFrameCount } from '@/scripts/loops/signal';
import { measureBandPower } from '@/tests/support/measureBandPower';
import { createRandom } from '@/utils/random';

function createSine(frequencyHz: number, amplitude: number, durationSeconds: number): Float32Array {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return new Float32Array(toFrameCount(durationSeconds)).map(
    (_, frame) => amplitude * Math.sin(radiansPerFrame * frame),
  );
}

function createWhiteNoise(durationSeconds: number): Float32Array {
  const getRandom = createRandom(1);
  return new Float32Array(toFrameCount(durationSeconds)).map(() => getRandom() - 0.5);
}

describe('measureLoudness', () => {
  const sine = createSine(997, 10 ** (-23 / 20), 2);

  test('returns -23 LUFS for a stereo 997 Hz sine at -23 dBFS', () => {
    expect(measureLoudness([sine, sine])).toBeCloseTo(-23, 1);
  });

  test('measures a mono signal as played on two channels', () => {
    expect(measureLoudness([sine])).toBe(measureLoudness([sine, sine]));
  });
});

describe('measureBandPower', () => {
  test.each([0.1, 2])('returns the mean square of a %d s sine inside the band', (durationSeconds) => {
    expect(measureBandPower(createSine(1_000, 0.5, durationSeconds), 900, 1_100)).toBeCloseTo(0.125, 4);
  });

  test('excludes a sine outside the band', () => {
    expect(measureBandPower(createSine(1_000, 0.5, 1), 2_000, 4_000)).toBeLessThan(1e-12);
  });

  test('includes DC when lowHz is 0', () => {
    expect(measureBandPower(new Float32Array(SAMPLE_RATE_HZ).fill(0.5), 0, 15)).toBeCloseTo(0.25, 4);
  });

  test('rejects an empty signal', () => {
    expect(() => measureBandPower(new Float32Array(0), 100, 200)).toThrow(RangeError);
  });
});

describe('getSpectralSlope', () => {
  test('returns about -6 dB per octave for integrated white noise', () => {
    const samples = createWhiteNoise(8);
    for (let frame = 1; frame < samples.length; frame++) samples[frame] += samples[frame - 1];

    expect(getSpectralSlope(measureSpectrum(samples), 100, 4_000)).toBeCloseTo(-6, 0);
  });
});

describe('measureRepetition', () => {
  test('returns 1 for a clip played twice', () => {
    const samples = createWhiteNoise(4).copyWithin(toFrameCount(2), 0);

    expect(measureRepetition([samples])).toBeCloseTo(1, 2);
  });

  test('returns nearly 0 for noise', () => {
    expect(measureRepetition([createWhiteNoise(4)])).toBeLessThan(0.05);
  });
});

describe('measureMixPeak', () => {
  test('finds peaks that coincide only after the loops wrap', () => {
    const monoLoop = [Float32Array.of(0, -0.5)];
    const stereoLoop = [Float32Array.of(0, 0, 0), Float32Array.of(0, 0, -0.75)];

    expect(measureMixPeak([monoLoop, stereoLoop], 1)).toBe(1.25);
  });
});

describe('seam measurements', () => {
  test('isZeroCrossing rejects a sign change that ends far from zero', () => {
    expect(isZeroCrossing(Float32Array.of(0.5, 0, -0.5), 0)).toBe(false);
  });

  test('isZeroCrossing rejects a small sample without a sign change', () => {
    expect(isZeroCrossing(Float32Array.of(0.001, -0.5, 0.001), 0)).toBe(false);
  });

  test('measureSampleStep detects a sine that ends at its peak', () => {
    const { atSeam, baseline } = measureSampleStep(createSine(100.25, 0.5, 1));

    expect(atSeam).toBeGreaterThan(baseline);
  });

  test('measureLevelStep detects a loop that ends louder than it starts', () => {
    const samples = createWhiteNoise(4).map((sample, frame, { length }) => sample * (1 + frame / length));

    const { atSeam, baseline } = measureLevelStep([samples]);

    expect(atSeam).toBeGreaterThan(baseline);
  });

  test('measureLevelDeviation detects 24 ms of silence at each end', () => {
    const paddingFrameCount = toFrameCount(0.024);
    const samples = createWhiteNoise(4).fill(0, 0, paddingFrameCount).fill(0, -paddingFrameCount);

    const { atSeam, baseline } = measureLevelDeviation([samples]);

    expect(atSeam).toBeGreaterThan(baseline);
  });
});
