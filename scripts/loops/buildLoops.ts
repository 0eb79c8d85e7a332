import { mkdirSync } from 'node:fs';

import { SOUND_IDS } from '@/domain/sound';

import { encodeFlac } from './ffmpeg';
import { LOOP_FACTORIES } from './loopFactories';
import { getLoopPath, LOOP_DIRECTORY } from './paths';
import { normalizeLoudness } from './processing/normalizeLoudness';
import { rotateToZeroCrossing } from './processing/rotateToZeroCrossing';

mkdirSync(LOOP_DIRECTORY, { recursive: true });
for (const soundId of SOUND_IDS) {
  const loop = LOOP_FACTORIES[soundId]();
  const outputPath = getLoopPath(soundId);
  encodeFlac(rotateToZeroCrossing(normalizeLoudness(loop)), outputPath);
  console.log(`Wrote ${outputPath}`);
}
