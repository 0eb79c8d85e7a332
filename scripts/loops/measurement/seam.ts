import { type Channels, toDecibels } from '../signal';
import { measureBlockPowers } from './power';

// A global lookup per sample is slow inside Jest's sandbox.
const { abs } = Math;

const MAX_CROSSING_AMPLITUDE = 0.002;
const LEVEL_BLOCK_SECONDS = 0.25;

export interface SeamComparison {
  atSeam: number;
  baseline: number;
}

function getPercentile(values: ArrayLike<number>, percent: number): number {
  const sortedValues = new Float32Array(values).sort();
  return sortedValues[Math.floor((percent / 100) * (sortedValues.length - 1))];
}

/** Returns whether the loop `samples` changes sign at `frame` and is close to zero there. */
export function isZeroCrossing(samples: Float32Array, frame: number): boolean {
  const previousSample = samples[(frame + samples.length - 1) % samples.length];
  return previousSample * samples[frame] <= 0 && abs(samples[frame]) <= MAX_CROSSING_AMPLITUDE;
}

/** Compares the sample step across the wrap with the 99.9th percentile of the other steps. */
export function measureSampleStep(samples: Float32Array): SeamComparison {
  const steps = samples.subarray(1).map((sample, previousFrame) => abs(sample - samples[previousFrame]));
  return { atSeam: abs(samples[0] - samples[samples.length - 1]), baseline: getPercentile(steps, 99.9) };
}

function measureBlockLevels(loop: Channels): number[] {
  return measureBlockPowers(loop, LEVEL_BLOCK_SECONDS).map(toDecibels);
}

/** Compares the level change in dB across the wrap with the 95th percentile between other adjacent blocks. */
export function measureLevelStep(loop: Channels): SeamComparison {
  const levels = measureBlockLevels(loop);
  const steps = levels.slice(1).map((level, previousIndex) => abs(level - levels[previousIndex]));
  return { atSeam: abs(levels[0] - levels[levels.length - 1]), baseline: getPercentile(steps, 95) };
}

/** Compares the two blocks at the wrap with the other blocks, by largest deviation in dB from the median level. */
export function measureLevelDeviation(loop: Channels): SeamComparison {
  const levels = measureBlockLevels(loop);
  const medianLevel = getPercentile(levels, 50);
  const deviations = levels.map((level) => abs(level - medianLevel));
  return {
    atSeam: Math.max(deviations[0], deviations[deviations.length - 1]),
    baseline: Math.max(...deviations.slice(1, -1)),
  };
}
