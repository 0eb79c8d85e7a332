import type { SoundId } from '@/domain/sound';
import type { AudioBufferPort, AudioContextPort } from '@/services/audio/audioPorts';

export interface FakeBuffer extends AudioBufferPort {
  soundId?: SoundId;
}

/** Models steps and linear ramps. `setTargetAtTime` reaches its target at once. */
class FakeAudioParam {
  private events: { time: number; value: number; isRamp?: boolean }[] = [{ time: -1, value: 1 }];

  setValueAtTime(value: number, time: number) {
    this.events.push({ time, value });
  }

  setTargetAtTime(value: number, time: number) {
    this.events.push({ time, value });
  }

  linearRampToValueAtTime(value: number, time: number) {
    this.events.push({ time, value, isRamp: true });
  }

  cancelScheduledValues(time: number) {
    this.events = this.events.filter((event) => event.time < time);
  }

  getValueAt(time: number) {
    const previous = this.events.findLast((event) => event.time <= time)!;
    const next = this.events.find((event) => event.time > time);
    if (!next?.isRamp) return previous.value;
    return (
      previous.value + ((next.value - previous.value) * (time - previous.time)) / (next.time - previous.time)
    );
  }
}

class FakeNode {
  output: FakeNode | null = null;

  connect(destination: object) {
    this.output = destination as FakeNode;
  }

  disconnect() {
    this.output = null;
  }
}

class FakeGainNode extends FakeNode {
  readonly gain = new FakeAudioParam();
}

class FakeSourceNode extends FakeNode {
  buffer: FakeBuffer | null = null;
  loop = false;
  onLoopEnded: (() => void) | null = null;
  startTime = Infinity;
  stopTime = Infinity;

  start(time = 0) {
    this.startTime = time;
  }

  stop(time: number) {
    this.stopTime = time;
  }
}

/** Records the audio graph, and computes from it what would be audible. */
export class FakeAudioContext implements AudioContextPort {
  readonly destination = new FakeNode();
  readonly sources: FakeSourceNode[] = [];
  private readonly gainNodes: FakeGainNode[] = [];
  isClosed = false;
  /** The clock time at which `currentTime` is 0. Changing it moves the audio clock against the wall clock. */
  originMs: number;

  constructor(private readonly getTime: () => number) {
    this.originMs = getTime();
  }

  get currentTime() {
    return (this.getTime() - this.originMs) / 1000;
  }

  createGain() {
    this.gainNodes.push(new FakeGainNode());
    return this.gainNodes.at(-1)!;
  }

  createBufferSource() {
    this.sources.push(new FakeSourceNode());
    return this.sources.at(-1)!;
  }

  async close() {
    this.isClosed = true;
  }

  countConnectedNodes() {
    return [...this.sources, ...this.gainNodes].filter((node) => node.output).length;
  }

  /** Returns the gain from each audible sound's source to the output. */
  getAudibleLevels() {
    const levels: Partial<Record<SoundId, number>> = {};
    const time = this.currentTime;
    for (const { buffer, startTime, stopTime, output } of this.sources) {
      if (this.isClosed || !buffer?.soundId || time < startTime || time >= stopTime) continue;
      const level = Number(this.getGainToOutput(output).toFixed(6));
      if (level > 0) levels[buffer.soundId] = (levels[buffer.soundId] ?? 0) + level;
    }
    return levels;
  }

  private getGainToOutput(node: FakeNode | null): number {
    if (!(node instanceof FakeGainNode)) return node === this.destination ? 1 : 0;
    return node.gain.getValueAt(this.currentTime) * this.getGainToOutput(node.output);
  }
}
