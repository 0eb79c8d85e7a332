import { type Channels, toFrameCount } from '../signal';

const RAMP_FRAME_COUNT = toFrameCount(0.005);

/** Ramps the gain of all channels down around each sample above `ceiling`. Ramps continue across the wrap. */
export function limitPeaks(loop: Channels, ceiling: number): Channels {
  const frameCount = loop[0].length;
  const gains = new Float64Array(frameCount).fill(1);

  for (const samples of loop) {
    samples.forEach((sample, peakFrame) => {
      if (Math.abs(sample) <= ceiling) return;
      const reduction = 1 - ceiling / Math.abs(sample);
      for (let offset = -RAMP_FRAME_COUNT; offset <= RAMP_FRAME_COUNT; offset++) {
        const frame = (peakFrame + offset + frameCount) % frameCount;
        const weight = (1 + Math.cos((Math.PI * offset) / RAMP_FRAME_COUNT)) / 2;
        gains[frame] = Math.min(gains[frame], 1 - reduction * weight);
      }
    });
  }
  return loop.map((samples) => samples.map((sample, frame) => sample * gains[frame]));
}
