import path from 'node:path';

import type { SoundId } from '@/domain/sound';

const ASSET_DIRECTORY = path.join(__dirname, '..', '..', 'assets');

export const LOOP_DIRECTORY = path.join(ASSET_DIRECTORY, 'sounds');

export function getLoopPath(soundId: SoundId): string {
  return path.join(LOOP_DIRECTORY, `${soundId}.flac`);
}

export function getRecordingPath(fileName: string): string {
  return path.join(ASSET_DIRECTORY, 'recordings', fileName);
}
