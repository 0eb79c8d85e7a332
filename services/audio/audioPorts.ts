import type { SoundId } from '@/domain/sound';

// The subset of the Web Audio API that the mixer uses. react-native-audio-api, a browser and
// node-web-audio-api each satisfy it.

interface AudioParamPort {
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
  setTargetAtTime(value: number, time: number, timeConstant: number): unknown;
  cancelScheduledValues(time: number): unknown;
}

interface AudioNodePort {
  connect(destination: object): unknown;
  disconnect(): unknown;
}

export interface AudioBufferPort {
  readonly length: number;
  readonly numberOfChannels: number;
}

export interface GainNodePort extends AudioNodePort {
  readonly gain: AudioParamPort;
}

export interface SourceNodePort extends AudioNodePort {
  buffer: AudioBufferPort | null;
  loop: boolean;
  start(time: number): void;
  stop(time: number): void;
}

export interface AudioContextPort {
  readonly currentTime: number;
  readonly destination: object;
  createGain(): GainNodePort;
  createBufferSource(): SourceNodePort;
}

export interface AudioOutputListeners {
  /** Called once per second of rendered audio, also while JavaScript timers are suspended. */
  onTick(): void;
  /** Called for a call, an alarm, another player, or disconnected headphones. */
  onInterruption(): void;
}

/** A running audio context together with the system audio session that it needs. */
export interface AudioOutput {
  readonly context: AudioContextPort;
  close(): Promise<void>;
}

export interface AudioPlatform {
  loadSoundBuffer(soundId: SoundId): Promise<AudioBufferPort>;
  openOutput(listeners: AudioOutputListeners): Promise<AudioOutput>;
}
