import { createTaskQueue } from '@/utils/taskQueue';

import { AudioMixer } from './AudioMixer';
import type { AudioOutput, AudioOutputListeners, AudioPlatform } from './audioPorts';

/** Opens and closes the audio output in order, so that at most one exists however the calls overlap. */
export class AudioEngine {
  /** Null unless the output is open. */
  mixer: AudioMixer | null = null;
  private output: AudioOutput | null = null;
  private shouldBeOpen = false;
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly audioPlatform: AudioPlatform,
    private readonly logError: (error: unknown) => void,
    private readonly listeners: AudioOutputListeners,
  ) {}

  /** Leaves `mixer` null if `closeOutput` is called before it resolves. */
  openOutput(): Promise<void> {
    this.shouldBeOpen = true;
    return this.enqueueTask(async () => {
      if (!this.shouldBeOpen || this.output) return;
      const output = await this.audioPlatform.openOutput(this.listeners);
      if (!this.shouldBeOpen) return this.releaseOutput(output, null);
      this.output = output;
      this.mixer = new AudioMixer(output.context);
    });
  }

  closeOutput(): void {
    const { output, mixer } = this;
    this.shouldBeOpen = false;
    this.output = null;
    this.mixer = null;
    if (output) void this.enqueueTask(() => this.releaseOutput(output, mixer));
  }

  private async releaseOutput(output: AudioOutput, mixer: AudioMixer | null): Promise<void> {
    try {
      mixer?.stopAllChannels();
    } catch (error) {
      this.logError(error);
    }
    await output.close().catch(this.logError);
  }
}
