import { type ActivePlayback, isActive, isStartingOrActive, type PlaybackState } from '@/domain/playback';
import { getPlayingSoundIds } from '@/domain/session';
import { getRemainingSeconds } from '@/domain/timer';
import { formatMixTitle, formatTimerStatus } from '@/i18n/formatPlayback';
import { createTaskQueue } from '@/utils/taskQueue';

import type { NotificationContent } from './ports';
import type { ServiceContext } from './ServiceContext';
import type { PreferencesController } from './settings/PreferencesController';

/** The system does not count the text down, so it is replaced at this interval while a timer runs. */
const REFRESH_INTERVAL_SECONDS = 10;
/** Continuous play has one refresh, because Android's rate limit can drop the burst of updates at Play. */
const CONTINUOUS_REFRESH_DELAY_MS = 5000;

/** Keeps the notification synchronized with the playback state. */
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

  /**
   * Shows the notification from Play until the session ends. It does not wait for the first sound, because it
   * starts Android's foreground service, which the system refuses once the phone has been locked.
   */
  updateNotification(): Promise<void> {
    const { notificationPlatform, stores, logError } = this.context;
    return this.enqueueTask(() => {
      const state = stores.playback.getState();
      return isStartingOrActive(state)
        ? notificationPlatform.showNotification(this.getContent(state))
        : notificationPlatform.hideNotification();
    }).catch(logError);
  }

  private getContent(state: PlaybackState): NotificationContent {
    const { t } = this.context.i18n;
    const labels = { stopLabel: t('player.stop'), channelName: t('notification.channelName') };
    if (!isActive(state))
      return { ...labels, text: t('player.startingTitle'), durationSeconds: 0, elapsedSeconds: 0 };

    const { session, timer, lastTickAt } = state;
    const mixTitle = formatMixTitle(t, getPlayingSoundIds(session));
    const durationSeconds = timer ? timer.minutes * 60 : 0;
    return {
      ...labels,
      text: t('notification.text', { mixTitle, timerStatus: formatTimerStatus(t, state) }),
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

/** The notification is refreshed whenever this number changes. */
function getRefreshIndex({ session, timer, lastTickAt }: ActivePlayback): number {
  if (timer) return Math.ceil(getRemainingSeconds(timer, lastTickAt) / REFRESH_INTERVAL_SECONDS);
  return lastTickAt - session.startedAt < CONTINUOUS_REFRESH_DELAY_MS ? 0 : 1;
}

function hasContentChanged(current: PlaybackState, previous: PlaybackState): boolean {
  if (current.status !== previous.status) return true;
  if (!isActive(current) || !isActive(previous)) return false;
  return (
    current.timer !== previous.timer ||
    current.session.segments !== previous.session.segments ||
    getRefreshIndex(current) !== getRefreshIndex(previous)
  );
}
