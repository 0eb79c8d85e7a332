import { Asset } from 'expo-asset';

import { SOUND_ASSETS } from '@/data/soundAssets';
import { SAMPLE_RATE_HZ, type SoundId } from '@/domain/sound';

import type { WebAudioBackend } from './FakeAudioPlatform';

export class BrowserAudioBackend implements WebAudioBackend {
  isDecoding = false;

  createContext(): AudioContext {
    return new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  }

  async decodeSound(soundId: SoundId): Promise<AudioBuffer> {
    this.isDecoding = true;
    try {
      const response = await fetch(Asset.fromModule(SOUND_ASSETS[soundId]).uri);
      return await new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(
        await response.arrayBuffer(),
      );
    } finally {
      this.isDecoding = false;
    }
  }
}
