import { SAMPLE_RATE_HZ } from '@/domain/sound';
import { createRandom } from '@/utils/random';

import { applyFft, getFftSize } from '../fft';
import { type Channels, toFrameCount } from '../signal';

const LOWEST_HZ = 20;
const HIGHEST_HZ = 20_000;
/** The spectrum is flat below this frequency: more bass would use headroom that phone speakers cannot play. */
const SHELF_HZ = 60;

export interface NoiseOptions {
  /** Power density is proportional to 1 / frequency ** exponent: 0 is white, 1 pink and 2 brown. */
  exponent: number;
  durationSeconds: number;
  seed: number;
}

/** Returns mono noise at an arbitrary level, synthesized from exact magnitudes and random phases. */
export function generateNoise({ exponent, durationSeconds, seed }: NoiseOptions): Channels {
  const getRandom = createRandom(seed);
  const frameCount = toFrameCount(durationSeconds);
  const fftSize = getFftSize(frameCount);
  const binWidthHz = SAMPLE_RATE_HZ / fftSize;
  const real = new Float64Array(fftSize);
  const imaginary = new Float64Array(fftSize);

  for (let bin = Math.ceil(LOWEST_HZ / binWidthHz); bin * binWidthHz <= HIGHEST_HZ; bin++) {
    const magnitude = Math.max(bin * binWidthHz, SHELF_HZ) ** (-exponent / 2);
    const phase = 2 * Math.PI * getRandom();
    real[bin] = magnitude * Math.cos(phase);
    imaginary[bin] = magnitude * Math.sin(phase);
  }
  // The forward transform differs from the inverse only by scale and time reversal.
  applyFft(real, imaginary);
  return [new Float32Array(real.subarray(0, frameCount))];
}
