import { isZeroCrossing } from '../measurement/seam';
import { type Channels, rotateSamples } from '../signal';

/** Moves the start of `loop` to the first frame at which every channel crosses zero. */
export function rotateToZeroCrossing(loop: Channels): Channels {
  const startFrame = loop[0].findIndex((_, frame) => loop.every((samples) => isZeroCrossing(samples, frame)));
  if (startFrame === -1) throw new Error('loop has no frame at which every channel crosses zero');
  return loop.map((samples) => rotateSamples(samples, startFrame));
}
