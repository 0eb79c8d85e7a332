import { type Channels, toFrameCount } from '../signal';

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function measureMeanSquare(samples: Float32Array): number {
  let sum = 0;
  for (let frame = 0; frame < samples.length; frame++) sum += samples[frame] * samples[frame];
  return sum / samples.length;
}

/** Returns the mean square of each complete block of `blockSeconds`, summed over `channels`. */
export function measureBlockPowers(channels: Channels, blockSeconds: number): number[] {
  const blockFrameCount = toFrameCount(blockSeconds);
  const blockCount = Math.floor(channels[0].length / blockFrameCount);
  return Array.from({ length: blockCount }, (_, blockIndex) => {
    const startFrame = blockIndex * blockFrameCount;
    const blocks = channels.map((samples) => samples.subarray(startFrame, startFrame + blockFrameCount));
    return blocks.reduce((sum, block) => sum + measureMeanSquare(block), 0);
  });
}
