import { TICK_INTERVAL_MS } from '@/domain/playback';
import type { Clock } from '@/services/ports';

/** A clock that can be moved, and the source of the ticks that the audio thread sends on a phone. */
export class FakeClock implements Clock {
  readonly tickListeners = new Set<() => void>();
  private offsetMs = 0;

  constructor(private readonly getBaseTime: () => number) {}

  getTime(): number {
    return this.getBaseTime() + this.offsetMs;
  }

  emitTick(): void {
    for (const listener of this.tickListeners) listener();
  }

  /** Moves the clock without a tick. A negative `durationMs` sets it back. */
  shiftTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  /** Moves the clock and emits a tick for each whole second. */
  advanceTime(durationMs: number): void {
    let remainingMs = durationMs;
    for (; remainingMs >= TICK_INTERVAL_MS && this.tickListeners.size > 0; remainingMs -= TICK_INTERVAL_MS) {
      this.shiftTime(TICK_INTERVAL_MS);
      this.emitTick();
    }
    this.shiftTime(remainingMs);
  }
}
