import type { NotificationContent, NotificationPlatform } from '@/services/ports';

export class FakeNotificationPlatform implements NotificationPlatform {
  /** Null while the notification is hidden. */
  text: string | null = null;
  isPermissionGranted = true;
  private stopListener: (() => Promise<void>) | null = null;

  async showNotification({ text }: NotificationContent): Promise<void> {
    this.text = text;
  }

  async hideNotification(): Promise<void> {
    this.text = null;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  addStopListener(listener: () => Promise<void>): void {
    this.stopListener = listener;
  }

  async pressStop(): Promise<void> {
    await this.stopListener?.();
  }
}
