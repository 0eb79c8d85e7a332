import { type Channels, rotateSamples, toFrameCount } from '../signal';

export const CROSSFADE_SECONDS = 3;

/**
 * Returns a loop of `durationSeconds` with an equal-power crossfade centered on the wrap.
 * `source` must be at least `CROSSFADE_SECONDS` longer than the loop.
 */
export function crossfadeEnds(source: Channels, durationSeconds: number): Channels {
  const frameCount = toFrameCount(durationSeconds);
  const fadeFrameCount = toFrameCount(CROSSFADE_SECONDS);
  if (source[0].length < frameCount + fadeFrameCount) {
    throw new RangeError(
      `source must have at least ${frameCount + fadeFrameCount} frames, received ${source[0].length}`,
    );
  }

  return source.map((samples) => {
    const loop = samples.slice(0, frameCount);
    for (let frame = 0; frame < fadeFrameCount; frame++) {
      const angle = (Math.PI / 2) * (frame / fadeFrameCount);
      loop[frame] = samples[frame] * Math.sin(angle) + samples[frameCount + frame] * Math.cos(angle);
    }
    return rotateSamples(loop, fadeFrameCount / 2);
  });
}
