import { SAMPLE_RATE_HZ } from '@/domain/sound';

/** One array of samples per channel, all of the same length, at `SAMPLE_RATE_HZ`. */
export type Channels = Float32Array[];

export function toFrameCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function toDecibels(power: number): number {
  return 10 * Math.log10(power);
}

/** Returns a copy of the loop `samples` that starts at `startFrame`; a negative value counts from the end. */
export function rotateSamples(samples: Float32Array, startFrame: number): Float32Array {
  const head = samples.subarray(startFrame);
  const rotated = new Float32Array(samples.length);
  rotated.set(head);
  rotated.set(samples.subarray(0, startFrame), head.length);
  return rotated;
}

/** Returns a copy of the samples of `buffer`. */
export function copyChannels(buffer: AudioBuffer): Channels {
  return Array.from(
    { length: buffer.numberOfChannels },
    (_, index) => new Float32Array(buffer.getChannelData(index)),
  );
}
