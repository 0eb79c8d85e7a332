import { getBandPower, measureSpectrum } from '@/scripts/loops/measurement/spectrum';

/** Returns the mean square (linear, not dB) of the 48 kHz `samples` between `lowHz` and `highHz`. */
export function measureBandPower(samples: Float32Array, lowHz: number, highHz: number): number {
  return getBandPower(measureSpectrum(samples), lowHz, highHz);
}
