import { type Channels, toFrameCount } from '../signal';

// A global lookup per sample is slow inside Jest's sandbox.
const { abs, max } = Math;

function measureSumPeak(sources: Float32Array[], frameCount: number): number {
  let peak = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    let sum = 0;
    for (let index = 0; index < sources.length; index++) sum += sources[index][frame % sources[index].length];
    peak = max(peak, abs(sum));
  }
  return peak;
}

/** Returns the sample peak of `loops` started together at unity gain and played on two channels. */
export function measureMixPeak(loops: Channels[], durationSeconds: number): number {
  const frameCount = toFrameCount(durationSeconds);
  const leftSources = loops.map(([left]) => left);
  const rightSources = loops.map(([left, right = left]) => right);
  return max(measureSumPeak(leftSources, frameCount), measureSumPeak(rightSources, frameCount));
}
