import type { Device, DeviceLocale } from '@/services/ports';

export class FakeDevice implements Device {
  readonly appVersion = '1.2.3';
  locale: DeviceLocale = { languageCodes: ['en'], uses24HourClock: false };
  readonly playHaptic = jest.fn();
  readonly openSystemSettings = jest.fn();
  readonly openUrl = jest.fn();
  private foregroundListener?: (isForeground: boolean) => void;

  getLocale() {
    return this.locale;
  }

  observeForeground(listener: (isForeground: boolean) => void) {
    this.foregroundListener = listener;
    listener(true);
  }

  setForeground(isForeground: boolean) {
    this.foregroundListener?.(isForeground);
  }
}
