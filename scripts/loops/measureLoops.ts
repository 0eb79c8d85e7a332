import { statSync } from 'node:fs';

import { SAMPLE_RATE_HZ, SOUND_IDS, type SoundId } from '@/domain/sound';

import { decodeLoop } from './decodeLoop';
import { measureLoudness } from './measurement/loudness';
import { measureMixPeak } from './measurement/peak';
import { measureRepetition } from './measurement/repetition';
import {
  measureLevelDeviation,
  measureLevelStep,
  measureSampleStep,
  type SeamComparison,
} from './measurement/seam';
import { getSpectralSlope, measureSpectrum } from './measurement/spectrum';
import { getLoopPath } from './paths';
import { type Channels, copyChannels } from './signal';

function formatComparison({ atSeam, baseline }: SeamComparison, fractionDigits: number): string {
  return `${atSeam.toFixed(fractionDigits)} (${baseline.toFixed(fractionDigits)})`;
}

function createReportRow(soundId: SoundId, loop: Channels): Record<string, string> {
  return {
    soundId,
    megabytes: (statSync(getLoopPath(soundId)).size / 1e6).toFixed(2),
    lufs: measureLoudness(loop).toFixed(2),
    peak: measureMixPeak([loop], loop[0].length / SAMPLE_RATE_HZ).toFixed(2),
    dbPerOctave: getSpectralSlope(measureSpectrum(loop[0]), 100, 10_000).toFixed(3),
    repetition: measureRepetition(loop).toFixed(2),
    sampleStep: formatComparison(measureSampleStep(loop[0]), 3),
    levelStepDb: formatComparison(measureLevelStep(loop), 2),
    levelDeviationDb: formatComparison(measureLevelDeviation(loop), 2),
  };
}

async function printReport(): Promise<void> {
  const loops = (await Promise.all(SOUND_IDS.map(decodeLoop))).map(copyChannels);
  console.table(SOUND_IDS.map((soundId, index) => createReportRow(soundId, loops[index])));
  console.log(`Peak of all loops over 10 minutes: ${measureMixPeak(loops, 600).toFixed(2)}`);
}

void printReport();
