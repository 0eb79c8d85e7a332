import { createRandom } from '@/utils/random';

import { type Channels, toFrameCount } from '../signal';

const MAX_ATTEMPT_COUNT = 1_000;

interface ExcerptOptions {
  durationSeconds: number;
  /** Each excerpt lasts 2 * durationSeconds / excerptCount seconds. */
  excerptCount: number;
  seed: number;
}

/** Returns source offsets such that the overlapping halves of consecutive excerpts share no audio, which would echo. */
function generateRandomOffsets(
  { excerptCount, seed }: ExcerptOptions,
  maxOffset: number,
  hopFrameCount: number,
): number[] {
  const getRandom = createRandom(seed);
  const hasEcho = (offset: number, nextOffset: number): boolean =>
    Math.abs(offset + hopFrameCount - nextOffset) < hopFrameCount;

  const offsets = [Math.floor(getRandom() * maxOffset)];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const offset = Math.floor(getRandom() * maxOffset);
    const isLast = offsets.length === excerptCount - 1;
    if (hasEcho(offsets[offsets.length - 1], offset) || (isLast && hasEcho(offset, offsets[0]))) continue;
    offsets.push(offset);
    if (isLast) return offsets;
  }
  throw new Error(`seed ${seed} gave only ${offsets.length} of ${excerptCount} offsets without an echo`);
}

/** Extends a short `source` to a loop by circular overlap-add of sine-windowed excerpts at random offsets. */
export function overlapExcerpts(source: Channels, options: ExcerptOptions): Channels {
  const frameCount = toFrameCount(options.durationSeconds);
  const hopFrameCount = frameCount / options.excerptCount;
  if (!Number.isInteger(hopFrameCount)) {
    throw new RangeError(`excerptCount must divide ${frameCount} frames, received ${options.excerptCount}`);
  }
  const excerptFrameCount = 2 * hopFrameCount;
  const offsets = generateRandomOffsets(options, source[0].length - excerptFrameCount, hopFrameCount);

  return source.map((samples) => {
    const loop = new Float32Array(frameCount);
    offsets.forEach((offset, excerptIndex) => {
      for (let frame = 0; frame < excerptFrameCount; frame++) {
        const gain = Math.sin((Math.PI * frame) / excerptFrameCount);
        loop[(excerptIndex * hopFrameCount + frame) % frameCount] += samples[offset + frame] * gain;
      }
    });
    return loop;
  });
}
