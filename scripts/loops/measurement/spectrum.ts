import { SAMPLE_RATE_HZ } from '@/domain/sound';

import { applyFft, getFftSize } from '../fft';
import { toDecibels } from '../signal';
import { getMean } from './power';

// A global lookup per sample is slow inside Jest's sandbox.
const { cos, PI } = Math;

const MAX_SEGMENT_FRAME_COUNT = 2 ** 15;
const SLOPE_BAND_COUNT = 20;

export interface PowerSpectrum {
  binWidthHz: number;
  /** Mean square per bin, from 0 Hz to the Nyquist frequency. */
  binPowers: Float64Array;
}

/** Estimates the spectrum by Welch's method: Hann-windowed segments that overlap by half. */
export function measureSpectrum(samples: Float32Array): PowerSpectrum {
  if (samples.length < 2)
    throw new RangeError(`samples.length must be at least 2, received ${samples.length}`);
  const segmentFrameCount = Math.min(samples.length, MAX_SEGMENT_FRAME_COUNT);
  const hopFrameCount = Math.floor(segmentFrameCount / 2);
  const segmentCount = Math.floor((samples.length - segmentFrameCount) / hopFrameCount) + 1;
  const fftSize = getFftSize(segmentFrameCount);
  const hannWindow = new Float64Array(segmentFrameCount).map(
    (_, frame) => (1 - cos((2 * PI * frame) / segmentFrameCount)) / 2,
  );
  const windowEnergy = hannWindow.reduce((sum, weight) => sum + weight * weight, 0);
  const scale = 1 / (fftSize * windowEnergy * segmentCount);

  const binPowers = new Float64Array(fftSize / 2 + 1);
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    const real = new Float64Array(fftSize);
    const imaginary = new Float64Array(fftSize);
    for (let frame = 0; frame < segmentFrameCount; frame++) {
      real[frame] = samples[segmentIndex * hopFrameCount + frame] * hannWindow[frame];
    }
    applyFft(real, imaginary);
    for (let bin = 0; bin < fftSize; bin++) {
      const positiveBin = bin <= fftSize / 2 ? bin : fftSize - bin;
      binPowers[positiveBin] += (real[bin] * real[bin] + imaginary[bin] * imaginary[bin]) * scale;
    }
  }
  return { binWidthHz: SAMPLE_RATE_HZ / fftSize, binPowers };
}

function getBandBins({ binWidthHz, binPowers }: PowerSpectrum, lowHz: number, highHz: number): number[] {
  return Array.from(binPowers.subarray(Math.ceil(lowHz / binWidthHz), Math.ceil(highHz / binWidthHz)));
}

/** Returns the mean square from `lowHz` (inclusive) to `highHz` (exclusive). */
export function getBandPower(spectrum: PowerSpectrum, lowHz: number, highHz: number): number {
  return getBandBins(spectrum, lowHz, highHz).reduce((sum, power) => sum + power, 0);
}

/** Returns the least-squares slope of the power density in dB per octave, over logarithmically spaced bands. */
export function getSpectralSlope(spectrum: PowerSpectrum, lowHz: number, highHz: number): number {
  const octavesPerBand = Math.log2(highHz / lowHz) / SLOPE_BAND_COUNT;
  const bands = Array.from({ length: SLOPE_BAND_COUNT }, (_, bandIndex) => {
    const bandLowHz = lowHz * 2 ** (bandIndex * octavesPerBand);
    const bandHighHz = bandLowHz * 2 ** octavesPerBand;
    return {
      octavesFromCenter: (bandIndex - (SLOPE_BAND_COUNT - 1) / 2) * octavesPerBand,
      densityDb: toDecibels(getMean(getBandBins(spectrum, bandLowHz, bandHighHz))),
    };
  });
  const covariance = getMean(bands.map((band) => band.octavesFromCenter * band.densityDb));
  const variance = getMean(bands.map((band) => band.octavesFromCenter ** 2));
  return covariance / variance;
}
