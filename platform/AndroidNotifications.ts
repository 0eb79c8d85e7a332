import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import type { NotificationContent, NotificationPlatform } from '@/services/ports';
import { runAllSteps } from '@/utils/runAllSteps';

const NOTIFICATION_ID = 'playback';
const CHANNEL_ID = 'nowPlaying';
const CATEGORY_ID = 'playback';
const STOP_ACTION_ID = 'stop';
const STOP_TASK_NAME = 'stopPlayback';

/** Adds the ongoing notification, with its Stop action, to the media control. */
export class AndroidNotifications implements NotificationPlatform {
  private registeredStopLabel: string | null = null;

  constructor(private readonly mediaControl: NotificationPlatform) {
    // Without a handler, nothing is shown while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
  }

  showNotification(content: NotificationContent): Promise<void> {
    return runAllSteps([
      () => this.mediaControl.showNotification(content),
      () => this.postNotification(content),
    ]);
  }

  hideNotification(): Promise<void> {
    return runAllSteps([
      () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
      () => this.mediaControl.hideNotification(),
    ]);
  }

  /** Before Android 13 this shows no prompt and reports whether notifications are turned on. */
  async requestPermission(): Promise<boolean> {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  }

  /** Call it while the entry module loads: a process started for the task evaluates nothing else. */
  addStopListener(listener: () => Promise<void>): void {
    const handlePayload = async (payload: Notifications.NotificationTaskPayload): Promise<void> => {
      if ('actionIdentifier' in payload && payload.actionIdentifier === STOP_ACTION_ID) await listener();
    };
    // Only the listener runs in the foreground, and only the task runs after the process has died.
    Notifications.addNotificationResponseReceivedListener(handlePayload);
    TaskManager.defineTask<Notifications.NotificationTaskPayload>(STOP_TASK_NAME, ({ data }) =>
      handlePayload(data),
    );
    this.mediaControl.addStopListener(listener);
  }

  private async postNotification(content: NotificationContent): Promise<void> {
    if (content.stopLabel !== this.registeredStopLabel) await this.registerStopAction(content);
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: {
        title: content.text,
        categoryIdentifier: CATEGORY_ID,
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  }

  /** Runs before the first notification, and again when the language changes. */
  private async registerStopAction({ stopLabel, channelName }: NotificationContent): Promise<void> {
    await Notifications.registerTaskAsync(STOP_TASK_NAME);
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.LOW,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      showBadge: false,
    });
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
      { identifier: STOP_ACTION_ID, buttonTitle: stopLabel, options: { opensAppToForeground: false } },
    ]);
    this.registeredStopLabel = stopLabel;
  }
}
