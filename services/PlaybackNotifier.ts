import { type ActivePlayback, isActive, type PlaybackState } from '@/domain/playback';
import { getPlayingSoundIds } from '@/domain/session';
import { getRemainingSeconds } from '@/domain/timer';
import { formatMixTitle, formatTimerStatus } from '@/i18n/formatPlayback';
import { createTaskQueue } from '@/utils/taskQueue';

import type { NotificationContent } from './ports';
import type { ServiceContext } from './ServiceContext';
import type { PreferencesController } from './settings/PreferencesController';

/** The system does not count the text down, so it is replaced at this interval while a timer runs. */
const REFRESH_INTERVAL_SECONDS = 10;

/** Keeps the notification in step with the playback state. */
export class PlaybackNotifier {
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly preferencesController: PreferencesController,
  ) {
    const { stores, logError } = context;
    stores.playback.subscribe((current, previous) => {
      if (hasContentChanged(current, previous)) void this.updateNotification();
      if (isActive(current) && !isActive(previous)) this.requestPermissionOnce().catch(logError);
    });
    // An update can be posted after its dismissal, which would leave a stale notification.
    stores.app.subscribe((current, previous) => {
      if (current.isForeground && !previous.isForeground) void this.updateNotification();
    });
  }

  /** Shows the notification during a session and hides it otherwise. */
  updateNotification(): Promise<void> {
    const { notificationPlatform, stores, logError } = this.context;
    return this.enqueueTask(() => {
      const state = stores.playback.getState();
      return isActive(state)
        ? notificationPlatform.showNotification(this.getContent(state))
        : notificationPlatform.hideNotification();
    }).catch(logError);
  }

  private getContent(state: ActivePlayback): NotificationContent {
    const { t } = this.context.i18n;
    const { session, timer, lastTickAt } = state;
    const mixTitle = formatMixTitle(t, getPlayingSoundIds(session));
    const durationSeconds = timer ? timer.minutes * 60 : 0;
    return {
      text: t('notification.text', { mixTitle, timerStatus: formatTimerStatus(t, state) }),
      stopLabel: t('player.stop'),
      channelName: t('notification.channelName'),
      durationSeconds,
      elapsedSeconds: timer ? durationSeconds - getRemainingSeconds(timer, lastTickAt) : 0,
    };
  }

  private async requestPermissionOnce(): Promise<void> {
    const { notificationPlatform, stores } = this.context;
    if (stores.preferences.getState().hasAnsweredPermissionPrompt) return;
    const isGranted = await notificationPlatform.requestPermission();
    this.preferencesController.setPreference('hasAnsweredPermissionPrompt', true);
    // The system dropped the notification that was posted before the grant.
    if (isGranted) await this.updateNotification();
    else stores.notices.setState({ isPermissionHintVisible: true });
  }
}

function getRefreshIndex({ timer, lastTickAt }: ActivePlayback): number {
  return timer ? Math.ceil(getRemainingSeconds(timer, lastTickAt) / REFRESH_INTERVAL_SECONDS) : 0;
}

function hasContentChanged(current: PlaybackState, previous: PlaybackState): boolean {
  if (!isActive(current) || !isActive(previous)) return isActive(current) !== isActive(previous);
  return (
    current.status !== previous.status ||
    current.timer !== previous.timer ||
    current.session.segments !== previous.session.segments ||
    getRefreshIndex(current) !== getRefreshIndex(previous)
  );
}
