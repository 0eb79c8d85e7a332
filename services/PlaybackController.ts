import { getEnabledSoundIds, getEnabledSounds, MAX_VOLUME } from '@/domain/mix';
import {
  getTimer,
  isActive,
  isStartingOrActive,
  type PlaybackEvent,
  type PlaybackState,
  reducePlayback,
  type StopReason,
} from '@/domain/playback';
import type { Preferences } from '@/domain/preferences';
import { getPlayingSoundIds, type Session } from '@/domain/session';
import type { SoundId } from '@/domain/sound';
import { createTimer, type SleepTimer, type TimerChoice } from '@/domain/timer';

import { AudioEngine } from './audio/AudioEngine';
import type { Fade, MixerInput } from './audio/AudioMixer';
import { SoundBufferCache } from './audio/SoundBufferCache';
import type { ServiceContext } from './ServiceContext';
import type { MixController } from './settings/MixController';

/**
 * The only writer of the playback store. Each command changes the state synchronously, so commands take
 * effect in the order of their calls, and none waits for decoding or storage.
 */
export class PlaybackController {
  private readonly engine: AudioEngine;
  private readonly bufferCache: SoundBufferCache;

  constructor(
    private readonly context: ServiceContext,
    private readonly mixController: MixController,
  ) {
    const { audioPlatform, logError, stores } = context;
    this.engine = new AudioEngine(audioPlatform, logError, {
      onTick: () => this.handleTick(),
      onInterruption: () => this.handleInterruption(),
    });
    this.bufferCache = new SoundBufferCache(audioPlatform, {
      onLoad: () => this.applyMix(),
      onError: (soundId, error) => this.handleLoadError(soundId, error),
    });
    stores.selection.subscribe(({ mix }, previous) => {
      if (mix !== previous.mix) this.handleMixChange();
    });
    stores.preferences.subscribe((current, previous) => this.handlePreferencesChange(current, previous));
  }

  /** The session starts once the output is open and one enabled sound is decoded. */
  async startPlayback(): Promise<void> {
    if (this.state.status !== 'idle' || this.enabledSoundIds.length === 0) return;
    this.dispatchEvent({ type: 'startRequested' });
    try {
      await this.engine.openOutput();
      this.applyMix();
    } catch (error) {
      this.handleAudioError(error);
    }
  }

  stopPlayback(reason: StopReason): void {
    this.dispatchEvent({ type: 'stopRequested', reason, now: this.context.clock.getTime() });
  }

  /** During play, the count restarts from now. */
  selectTimer(timerChoice: TimerChoice): void {
    this.context.stores.selection.setState({ timerChoice });
    const now = this.context.clock.getTime();
    this.dispatchEvent({ type: 'timerChanged', timer: this.createSelectedTimer(now), now });
  }

  restoreSummary(session: Session): void {
    this.dispatchEvent({ type: 'summaryRestored', session });
  }

  closeSummary(): void {
    this.dispatchEvent({ type: 'summaryClosed' });
  }

  handleTickTimeout(): void {
    this.dispatchEvent({ type: 'tickTimedOut' });
  }

  private get state(): PlaybackState {
    return this.context.stores.playback.getState();
  }

  private get enabledSoundIds(): SoundId[] {
    return getEnabledSoundIds(this.context.stores.selection.getState().mix);
  }

  private dispatchEvent(event: PlaybackEvent): void {
    const previous = this.state;
    const next = reducePlayback(previous, event);
    if (next === previous) return;
    // Subscribers start the final write here, before the output closes and iOS can suspend the app.
    this.context.stores.playback.setState(next, true);

    const timer = getTimer(next);
    if (!isStartingOrActive(next)) this.engine.closeOutput();
    else if (timer !== getTimer(previous)) this.engine.mixer?.scheduleFade(timer && this.getFade(timer));
  }

  private handleTick(): void {
    const previous = this.state;
    this.dispatchEvent({ type: 'ticked', now: this.context.clock.getTime() });
    this.engine.mixer?.releaseStoppedChannels();

    const current = this.state;
    if (!isActive(previous) || !isActive(current) || !current.timer) return;
    const isHeartbeat = current.session.lastHeartbeatAt !== previous.session.lastHeartbeatAt;
    const wasClockSetBack = current.lastTickAt < previous.lastTickAt;
    if (isHeartbeat || wasClockSetBack || current.status !== previous.status) {
      this.engine.mixer?.correctFadeDrift(this.getFade(current.timer));
    }
  }

  private handleInterruption(): void {
    if (this.state.status === 'starting') this.handleAudioError(new Error('The system refused audio focus'));
    else this.stopPlayback('interrupted');
  }

  private handleMixChange(): void {
    const { enabledSoundIds } = this;
    this.bufferCache.setRequiredSounds(enabledSoundIds);
    if (enabledSoundIds.length === 0) this.stopPlayback('user');
    else this.applyMix();
  }

  private handlePreferencesChange(current: Preferences, previous: Preferences): void {
    const { state } = this;
    const { defaultTimer, fadeSeconds, overallVolume } = current;
    if (overallVolume !== previous.overallVolume) this.applyMix();
    if (defaultTimer !== previous.defaultTimer && !isStartingOrActive(state)) this.selectTimer(defaultTimer);
    if (fadeSeconds !== previous.fadeSeconds && state.status === 'playing' && state.timer) {
      const timer = { ...state.timer, fadeSeconds };
      this.dispatchEvent({ type: 'timerChanged', timer, now: this.context.clock.getTime() });
    }
  }

  private handleLoadError(soundId: SoundId, error: unknown): void {
    this.context.errorReporter.reportSoundLoadError(soundId, error);
    if (this.enabledSoundIds.length === 1) this.stopPlayback('interrupted');
    this.mixController.setSoundEnabled(soundId, false);
  }

  private handleAudioError(error: unknown): void {
    this.context.errorReporter.reportError('audioStartFailed', error);
    this.stopPlayback('interrupted');
  }

  /** Plays the enabled sounds that are decoded. Until one is, the previous sounds play on without a gap. */
  private applyMix(): void {
    const inputs = this.getMixerInputs();
    if (!this.engine.mixer || inputs.length === 0) return;
    try {
      this.engine.mixer.setInputs(inputs);
      this.recordPlayingSounds(inputs.map(({ soundId }) => soundId));
    } catch (error) {
      this.handleAudioError(error);
    }
  }

  private recordPlayingSounds(soundIds: SoundId[]): void {
    const { clock, createId } = this.context;
    const { state } = this;
    const now = clock.getTime();
    const previousSoundIds = isActive(state) ? getPlayingSoundIds(state.session) : [];
    const stoppedSoundIds = previousSoundIds.filter((soundId) => !soundIds.includes(soundId));
    const newSegments = soundIds
      .filter((soundId) => !previousSoundIds.includes(soundId))
      .map((soundId) => ({ id: createId(), soundId }));

    if (state.status === 'starting') {
      const timer = this.createSelectedTimer(now);
      this.dispatchEvent({ type: 'started', sessionId: createId(), newSegments, timer, now });
    } else if (newSegments.length > 0 || stoppedSoundIds.length > 0) {
      this.dispatchEvent({ type: 'soundsChanged', newSegments, stoppedSoundIds, now });
    }
  }

  private getMixerInputs(): MixerInput[] {
    const { selection, preferences } = this.context.stores;
    const overallLevel = preferences.getState().overallVolume / MAX_VOLUME;
    return getEnabledSounds(selection.getState().mix).flatMap(({ soundId, volume }) => {
      const buffer = this.bufferCache.getBuffer(soundId);
      return buffer ? [{ soundId, buffer, level: (volume / MAX_VOLUME) * overallLevel }] : [];
    });
  }

  private createSelectedTimer(now: number): SleepTimer | null {
    const { selection, preferences } = this.context.stores;
    return createTimer(selection.getState().timerChoice, preferences.getState().fadeSeconds, now);
  }

  private getFade(timer: SleepTimer): Fade {
    const delaySeconds = Math.max(0, timer.endsAt - this.context.clock.getTime()) / 1000;
    return { delaySeconds, durationSeconds: timer.fadeSeconds };
  }
}
