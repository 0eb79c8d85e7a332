import type { ComponentType } from 'react';

import type { AudioPlatform } from './audio/audioPorts';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the listening log uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** The subset of AsyncStorage that preferences and saved mixes use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NotificationContent {
  text: string;
  stopLabel: string;
  channelName: string;
  /** 0 for continuous play. */
  durationSeconds: number;
  elapsedSeconds: number;
}

/** The lock-screen media control and, on Android, the ongoing notification. */
export interface NotificationPlatform {
  showNotification(content: NotificationContent): Promise<void>;
  /** Also removes a notification that an earlier process left behind. */
  hideNotification(): Promise<void>;
  /** Resolves to false when the user has denied notifications. */
  requestPermission(): Promise<boolean>;
  addStopListener(listener: () => Promise<void>): void;
}

export interface AdProvider {
  showBanner(): Promise<boolean>;
  loadInterstitial(): Promise<boolean>;
  showInterstitial(): Promise<void>;
}

export interface DeviceLocale {
  /** The user's languages, most preferred first. */
  languageCodes: (string | null)[];
  uses24HourClock: boolean;
}

export interface Device {
  readonly appVersion: string | undefined;
  getLocale(): DeviceLocale;
  /** Calls `listener` with the current value, then on each change. */
  observeForeground(listener: (isForeground: boolean) => void): void;
  playHaptic(): void;
  openSystemSettings(): void;
  openUrl(url: string): void;
}

export interface Clock {
  /** Returns the wall-clock time in milliseconds since the epoch. */
  getTime(): number;
}

/** Everything outside the app that it depends on. An entry point supplies the implementations. */
export interface Dependencies {
  audioPlatform: AudioPlatform;
  notificationPlatform: NotificationPlatform;
  adProvider: AdProvider;
  /** Fills the banner slot after `adProvider.showBanner` resolves to true. */
  BannerContent: ComponentType;
  storage: KeyValueStorage;
  device: Device;
  clock: Clock;
  openDatabase: () => Promise<Database>;
  createId: () => string;
  logError: (error: unknown) => void;
}
