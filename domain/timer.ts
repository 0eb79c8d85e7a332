import { clamp } from '@/utils/clamp';

export const TIMER_CHOICES = [15, 30, 60, 90, 'continuous'] as const;
export const FADE_SECONDS_CHOICES = [4, 60, 300] as const;

/** A number of minutes, or no timer. */
export type TimerChoice = (typeof TIMER_CHOICES)[number];
type FadeSeconds = (typeof FADE_SECONDS_CHOICES)[number];

export interface SleepTimer {
  minutes: number;
  /** The wall-clock time at which the fade starts. */
  endsAt: number;
  fadeSeconds: FadeSeconds;
}

/** Returns null for continuous play. */
export function createTimer(choice: TimerChoice, fadeSeconds: FadeSeconds, now: number): SleepTimer | null {
  return choice === 'continuous' ? null : { minutes: choice, endsAt: now + choice * 60_000, fadeSeconds };
}

export function getFadeEnd(timer: SleepTimer): number {
  return timer.endsAt + timer.fadeSeconds * 1000;
}

/** Returns whole seconds, from 0 to the timer's length. */
export function getRemainingSeconds(timer: SleepTimer, now: number): number {
  const seconds = Math.round((timer.endsAt - now) / 1000);
  return clamp(seconds, 0, timer.minutes * 60);
}
