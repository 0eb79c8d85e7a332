import { measureLoudness } from '../measurement/loudness';
import type { Channels } from '../signal';
import { limitPeaks } from './limitPeaks';

const TARGET_LUFS = -24;
const TOLERANCE_LU = 0.02;
const PEAK_CEILING = 0.4;
const MAX_ITERATION_COUNT = 20;

/** Scales and limits `loop` to `TARGET_LUFS`. Limiting lowers the loudness, so the gain is found by iteration. */
export function normalizeLoudness(loop: Channels): Channels {
  let gainDb = TARGET_LUFS - measureLoudness(loop);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const gain = 10 ** (gainDb / 20);
    const scaledLoop = loop.map((samples) => samples.map((sample) => sample * gain));
    const limitedLoop = limitPeaks(scaledLoop, PEAK_CEILING);
    const errorLu = TARGET_LUFS - measureLoudness(limitedLoop);
    if (Math.abs(errorLu) <= TOLERANCE_LU) return limitedLoop;
    gainDb += errorLu;
  }
  throw new Error(`loop did not reach ${TARGET_LUFS} LUFS in ${MAX_ITERATION_COUNT} iterations`);
}
