import type { SoundId } from '@/domain/sound';
import { createTaskQueue } from '@/utils/taskQueue';

import type { AudioBufferPort, AudioPlatform } from './audioPorts';

interface LoadListeners {
  onLoad(): void;
  onError(soundId: SoundId, error: unknown): void;
}

/** Holds the decoded samples of the required sounds and no others. It decodes one file at a time. */
export class SoundBufferCache {
  private readonly buffers = new Map<SoundId, AudioBufferPort>();
  private requiredSoundIds: SoundId[] = [];
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly audioPlatform: AudioPlatform,
    private readonly listeners: LoadListeners,
  ) {}

  getBuffer(soundId: SoundId): AudioBufferPort | undefined {
    return this.buffers.get(soundId);
  }

  setRequiredSounds(soundIds: SoundId[]): void {
    const addedSoundIds = soundIds.filter((soundId) => !this.isRequired(soundId));
    this.requiredSoundIds = soundIds;
    for (const soundId of this.buffers.keys()) {
      if (!this.isRequired(soundId)) this.buffers.delete(soundId);
    }
    for (const soundId of addedSoundIds) void this.enqueueTask(() => this.loadRequiredBuffer(soundId));
  }

  private isRequired(soundId: SoundId): boolean {
    return this.requiredSoundIds.includes(soundId);
  }

  private async loadRequiredBuffer(soundId: SoundId): Promise<void> {
    if (!this.isRequired(soundId) || this.buffers.has(soundId)) return;
    try {
      const buffer = await this.audioPlatform.loadSoundBuffer(soundId);
      if (!this.isRequired(soundId)) return;
      this.buffers.set(soundId, buffer);
      this.listeners.onLoad();
    } catch (error) {
      if (this.isRequired(soundId)) this.listeners.onError(soundId, error);
    }
  }
}
