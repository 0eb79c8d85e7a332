import { type Channels, toDecibels } from '../signal';
import { getMean, measureBlockPowers } from './power';

type Biquad = Record<'b0' | 'b1' | 'b2' | 'a1' | 'a2', number>;

// All constants are those of ITU-R BS.1770 at 48 kHz.
const HIGH_SHELF: Biquad = {
  b0: 1.53512485958697,
  b1: -2.69169618940638,
  b2: 1.19839281085285,
  a1: -1.69065929318241,
  a2: 0.73248077421585,
};
const HIGH_PASS: Biquad = { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 };
const LOUDNESS_OFFSET_DB = -0.691;
const HOP_SECONDS = 0.1;
const HOPS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function applyBiquad(samples: Float32Array, { b0, b1, b2, a1, a2 }: Biquad): Float32Array {
  const filtered = new Float32Array(samples.length);
  let firstState = 0;
  let secondState = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const input = samples[frame];
    const output = b0 * input + firstState;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    filtered[frame] = output;
  }
  return filtered;
}

function toLufs(power: number): number {
  return LOUDNESS_OFFSET_DB + toDecibels(power);
}

/** Returns the integrated loudness in LUFS. A mono signal is measured as played on two channels. */
export function measureLoudness(channels: Channels): number {
  const weighted = channels.map((samples) => applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS));
  const [left, right = left] = weighted;
  const hopPowers = measureBlockPowers([left, right], HOP_SECONDS);
  const blockPowers = Array.from({ length: hopPowers.length - HOPS_PER_BLOCK + 1 }, (_, index) =>
    getMean(hopPowers.slice(index, index + HOPS_PER_BLOCK)),
  );

  const audiblePowers = blockPowers.filter((power) => toLufs(power) > ABSOLUTE_GATE_LUFS);
  const relativeGateLufs = toLufs(getMean(audiblePowers)) + RELATIVE_GATE_LU;
  return toLufs(getMean(audiblePowers.filter((power) => toLufs(power) > relativeGateLufs)));
}
