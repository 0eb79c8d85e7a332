import { execFileSync } from 'node:child_process';

import { SAMPLE_RATE_HZ } from '@/domain/sound';

import { getRecordingPath } from './paths';
import { type Channels } from './signal';

const INT16_FULL_SCALE = 2 ** 15;

interface Recording {
  fileName: string;
  channelCount: number;
  /** ffmpeg audio filters, applied in order. */
  filters: string[];
}

function runFfmpeg(argumentGroups: string[][], input?: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', ...argumentGroups.flat()], {
    input,
    maxBuffer: Infinity,
  });
}

export function decodeRecording({ fileName, channelCount, filters }: Recording): Channels {
  const pcm = runFfmpeg([
    ['-i', getRecordingPath(fileName)],
    ['-af', filters.join(',')],
    ['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', `${channelCount}`, 'pipe:1'],
  ]);
  const bytesPerSample = Float32Array.BYTES_PER_ELEMENT;
  const frameCount = pcm.length / bytesPerSample / channelCount;
  return Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(frameCount).map((_, frame) =>
      pcm.readFloatLE((frame * channelCount + channelIndex) * bytesPerSample),
    ),
  );
}

/** Writes `channels` as 16-bit FLAC. */
export function encodeFlac(channels: Channels, outputPath: string): void {
  const bytesPerSample = Int16Array.BYTES_PER_ELEMENT;
  const pcm = Buffer.alloc(channels[0].length * channels.length * bytesPerSample);
  channels.forEach((samples, channelIndex) => {
    samples.forEach((sample, frame) => {
      const byteOffset = (frame * channels.length + channelIndex) * bytesPerSample;
      pcm.writeInt16LE(Math.round(sample * INT16_FULL_SCALE), byteOffset);
    });
  });
  runFfmpeg(
    [
      ['-f', 's16le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', `${channels.length}`, '-i', 'pipe:0'],
      // -bitexact keeps the ffmpeg version string out of the file.
      ['-compression_level', '8', '-bitexact', '-y', outputPath],
    ],
    pcm,
  );
}
