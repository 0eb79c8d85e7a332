import type { TFunction } from 'i18next';

export function roundToMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}

/** Returns "0 min", "42 sec", "15 min", "1 h" or "1 h 18 min". */
export function formatDuration(t: TFunction, seconds: number): string {
  if (seconds > 0 && seconds < 60) return t('duration.seconds', { seconds });
  const totalMinutes = roundToMinutes(seconds);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('duration.minutes', { minutes });
  return minutes === 0 ? t('duration.hours', { hours }) : t('duration.hoursMinutes', { hours, minutes });
}

/** Returns "0:04", "42:10" or "26:05:00". */
export function formatCountdown(totalSeconds: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
