import { applyFft, getFftSize } from '../fft';
import { type Channels, SAMPLE_RATE, toFrameCount } from '../signal';

// A global lookup per sample is slow inside Jest's sandbox.
const { abs, max } = Math;

const LOW_HZ = 300;
const HIGH_HZ = 4_000;
const MIN_LAG_SECONDS = 1;

/** Returns the linear autocorrelation of the band by lag, unnormalized and summed over `channels`. */
function measureAutocorrelation(channels: Channels): Float64Array {
  const fftSize = getFftSize(2 * channels[0].length);
  const binWidthHz = SAMPLE_RATE / fftSize;
  const binPowers = new Float64Array(fftSize);
  for (const samples of channels) {
    const real = new Float64Array(fftSize);
    const imaginary = new Float64Array(fftSize);
    real.set(samples);
    applyFft(real, imaginary);
    for (let bin = Math.ceil(LOW_HZ / binWidthHz); bin * binWidthHz <= HIGH_HZ; bin++) {
      binPowers[bin] += real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
    }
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
