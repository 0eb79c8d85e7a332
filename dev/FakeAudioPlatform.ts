import type { SoundId } from '@/domain/sound';
import type {
  AudioBufferPort,
  AudioContextPort,
  AudioOutput,
  AudioOutputListeners,
  AudioPlatform,
} from '@/services/audio/audioPorts';

import type { FakeClock } from './FakeClock';

export interface WebAudioBackend {
  createContext(): AudioContextPort & { close(): Promise<void> };
  decodeSound(soundId: SoundId): Promise<AudioBufferPort>;
}

/** Adds to a Web Audio implementation what only a phone has: ticks and interruptions. It also injects faults. */
export class FakeAudioPlatform implements AudioPlatform {
  readonly failingSoundIds = new Set<SoundId>();
  readonly interruptionListeners = new Set<() => void>();
  shouldFailToOpen = false;

  constructor(
    private readonly backend: WebAudioBackend,
    private readonly clock: FakeClock,
  ) {}

  async loadSoundBuffer(soundId: SoundId): Promise<AudioBufferPort> {
    if (this.failingSoundIds.has(soundId)) throw new Error(`Injected load failure for soundId "${soundId}"`);
    return this.backend.decodeSound(soundId);
  }

  async openOutput({ onTick, onInterruption }: AudioOutputListeners): Promise<AudioOutput> {
    if (this.shouldFailToOpen) throw new Error('Injected failure in openOutput');
    const context = this.backend.createContext();
    this.clock.tickListeners.add(onTick);
    this.interruptionListeners.add(onInterruption);
    const close = (): Promise<void> => {
      this.clock.tickListeners.delete(onTick);
      this.interruptionListeners.delete(onInterruption);
      return context.close();
    };
    return { context, close };
  }

  emitInterruption(): void {
    for (const listener of this.interruptionListeners) listener();
  }
}
