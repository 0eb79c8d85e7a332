import { SAMPLE_RATE_HZ } from '@/domain/sound';

import { applyFft, getFftSize } from '../fft';
import { type Channels, toFrameCount } from '../signal';

// A global lookup per sample is slow inside Jest's sandbox.
const { abs, max } = Math;

const LOW_HZ = 300;
const HIGH_HZ = 4_000;
const MIN_LAG_SECONDS = 1;

/** Returns the linear autocorrelation of the band by lag, unnormalized and summed over the channels. */
function measureAutocorrelation([left, right = left]: Channels): Float64Array {
  const fftSize = getFftSize(2 * left.length);
  const real = new Float64Array(fftSize);
  const imaginary = new Float64Array(fftSize);
  real.set(left);
  imaginary.set(right);
  applyFft(real, imaginary);

  // In the transform of left + i * right, a bin and its mirror together hold the power of both channels.
  const binWidthHz = SAMPLE_RATE_HZ / fftSize;
  const binPowers = new Float64Array(fftSize);
  for (let bin = Math.ceil(LOW_HZ / binWidthHz); bin * binWidthHz <= HIGH_HZ; bin++) {
    const mirrorBin = fftSize - bin;
    binPowers[bin] = real[bin] ** 2 + imaginary[bin] ** 2 + real[mirrorBin] ** 2 + imaginary[mirrorBin] ** 2;
  }
  // Wiener-Khinchin theorem: the transform of the power spectrum is the autocorrelation.
  applyFft(binPowers, new Float64Array(fftSize));
  return binPowers;
}

/** Returns the largest circular autocorrelation at lags of 1 s or more: near 0 for noise, 1 for a repeated clip. */
export function measureRepetition(loop: Channels): number {
  const frameCount = loop[0].length;
  const autocorrelation = measureAutocorrelation(loop);
  let peak = 0;
  for (let lag = toFrameCount(MIN_LAG_SECONDS); lag <= frameCount / 2; lag++) {
    // The second term holds the sample pairs that span the wrap.
    peak = max(peak, abs(autocorrelation[lag] + autocorrelation[frameCount - lag]));
  }
  return peak / autocorrelation[0];
}
