import { OfflineAudioContext } from 'node-web-audio-api';
import { readFile } from 'node:fs/promises';

import { SAMPLE_RATE_HZ, type SoundId } from '@/domain/sound';

import { getLoopPath } from './paths';

/** Decodes the shipped file of `soundId` at 48 kHz. */
export async function decodeLoop(soundId: SoundId): Promise<AudioBuffer> {
  // The copy has an ArrayBuffer of Jest's realm, which decodeAudioData checks with instanceof.
  const bytes = new Uint8Array(await readFile(getLoopPath(soundId)));
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE_HZ });
  return context.decodeAudioData(bytes.buffer);
}
