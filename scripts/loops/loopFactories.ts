import type { SoundId } from '@/domain/sound';

import { decodeRecording } from './ffmpeg';
import { CROSSFADE_SECONDS, crossfadeEnds } from './processing/crossfadeEnds';
import { generateNoise, type NoiseOptions } from './processing/generateNoise';
import { overlapExcerpts } from './processing/overlapExcerpts';
import type { Channels } from './signal';

function createNoiseLoop(options: NoiseOptions): Channels {
  const source = generateNoise({ ...options, durationSeconds: options.durationSeconds + CROSSFADE_SECONDS });
  return crossfadeEnds(source, options.durationSeconds);
}

function createRainLoop(): Channels {
  const source = decodeRecording({
    fileName: 'rain.ogg',
    channelCount: 2,
    filters: [
      // A fourth-order Butterworth high-pass removes the steady rumble.
      'highpass=frequency=150:width_type=q:width=0.5412',
      'highpass=frequency=150:width_type=q:width=1.3066',
      // Joins two sections, which excludes the loud rumble at 8 s and 44-51 s and the tones at 111-122 s.
      `asplit[first][second];
       [first]atrim=start=12:end=42[head];
       [second]atrim=start=53:end=110[tail];
       [head][tail]acrossfade=duration=${CROSSFADE_SECONDS}:curve1=qsin:curve2=qsin`,
    ],
  });
  return crossfadeEnds(source, 71);
}

function createCampfireLoop(): Channels {
  const source = decodeRecording({
    fileName: 'fireplace.ogg',
    channelCount: 1,
    filters: [
      'highpass=frequency=60',
      // Excludes the silent start and a 300 Hz hum that begins at 19 s.
      'atrim=start=0.5:end=18.5',
    ],
  });
  return overlapExcerpts(source, { durationSeconds: 67, excerptCount: 50, seed: 6 });
}

function createWavesLoop(): Channels {
  const source = decodeRecording({
    fileName: 'waves.ogg',
    channelCount: 2,
    filters: [
      'highpass=frequency=60',
      // Removes a steady tone.
      'bandreject=frequency=269:width_type=h:width=8',
      // Excludes the fades at both ends.
      'atrim=start=8:end=110',
    ],
  });
  return crossfadeEnds(source, 79);
}

function createWindLoop(): Channels {
  const source = decodeRecording({
    fileName: 'wind.ogg',
    channelCount: 2,
    filters: [
      'highpass=frequency=80',
      'lowpass=frequency=6000',
      // Three notches remove a whistle whose frequency varies around 8.3 kHz.
      'bandreject=frequency=8150:width_type=h:width=600',
      'bandreject=frequency=8320:width_type=h:width=600',
      'bandreject=frequency=8450:width_type=h:width=600',
    ],
  });
  return overlapExcerpts(source, { durationSeconds: 65, excerptCount: 25, seed: 5 });
}

/** Each factory returns a seamless loop at an arbitrary level. */
export const LOOP_FACTORIES: Record<SoundId, () => Channels> = {
  white: () => createNoiseLoop({ exponent: 0, durationSeconds: 61, seed: 1 }),
  pink: () => createNoiseLoop({ exponent: 1, durationSeconds: 62, seed: 2 }),
  brown: () => createNoiseLoop({ exponent: 2, durationSeconds: 63, seed: 3 }),
  rain: createRainLoop,
  campfire: createCampfireLoop,
  waves: createWavesLoop,
  wind: createWindLoop,
};
