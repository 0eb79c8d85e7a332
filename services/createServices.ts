import type { ListeningHistory } from '@/domain/history';
import { createI18n, selectLanguage } from '@/i18n/createI18n';
import { createStores } from '@/stores/createStores';

import { AdScheduler } from './AdScheduler';
import { ErrorReporter } from './ErrorReporter';
import { selectHistory } from './log/historyQueries';
import { LogDatabase } from './log/LogDatabase';
import { SessionRecorder } from './log/SessionRecorder';
import { selectPendingSummary } from './log/sessionRows';
import { PlaybackController } from './PlaybackController';
import { PlaybackNotifier } from './PlaybackNotifier';
import type { Dependencies } from './ports';
import type { ServiceContext } from './ServiceContext';
import { MixController } from './settings/MixController';
import { PreferencesController } from './settings/PreferencesController';
import { SavedMixController } from './settings/SavedMixController';
import { startTickWatchdog } from './startTickWatchdog';

export interface Services extends Pick<
  ServiceContext,
  'stores' | 'i18n' | 'device' | 'BannerContent' | 'logError'
> {
  adScheduler: AdScheduler;
  logDatabase: LogDatabase;
  mixController: MixController;
  playbackController: PlaybackController;
  preferencesController: PreferencesController;
  savedMixController: SavedMixController;
  sessionRecorder: SessionRecorder;
  readHistory: () => Promise<ListeningHistory>;
}

/** Creates the services and starts loading stored state. Call it once per process, outside React. */
export function createServices(dependencies: Dependencies): Services {
  const { device, clock, BannerContent, logError } = dependencies;
  const stores = createStores();
  const i18n = createI18n();
  const context = { ...dependencies, stores, i18n, errorReporter: new ErrorReporter(stores, logError) };
  observeDevice(context);

  const logDatabase = new LogDatabase(dependencies.openDatabase);
  const sessionRecorder = new SessionRecorder(context, logDatabase);
  const preferencesController = new PreferencesController(context);
  const mixController = new MixController(stores, preferencesController);
  const savedMixController = new SavedMixController(context);
  const playbackController = new PlaybackController(context, mixController);
  const playbackNotifier = new PlaybackNotifier(context, preferencesController);
  const services: Services = {
    stores,
    i18n,
    device,
    BannerContent,
    logError,
    adScheduler: new AdScheduler(context),
    logDatabase,
    mixController,
    playbackController,
    preferencesController,
    savedMixController,
    sessionRecorder,
    readHistory: () => logDatabase.runOperation((database) => selectHistory(database, clock.getTime())),
  };

  void loadSettings(services);
  void playbackNotifier.updateNotification();
  const logRecovery = restorePendingSummary(services).catch(logError);
  i18n.on('languageChanged', () => savedMixController.loadMixes());
  startTickWatchdog(stores, () => playbackController.handleTickTimeout());

  // Android may end a process that it started for the Stop action as soon as this listener resolves.
  dependencies.notificationPlatform.addStopListener(async () => {
    playbackController.stopPlayback('notification');
    await Promise.all([playbackNotifier.updateNotification(), logRecovery, sessionRecorder.flushWrites()]);
  });
  return services;
}

/** The locale is read at each foreground, because Android changes it without restarting the process. */
function observeDevice({ device, stores, i18n }: ServiceContext): void {
  device.observeForeground((isForeground) => {
    const { languageCodes, uses24HourClock } = device.getLocale();
    const language = selectLanguage(languageCodes);
    if (language !== i18n.language) void i18n.changeLanguage(language);
    stores.app.setState({ isForeground, uses24HourClock });
  });
}

async function loadSettings(services: Services): Promise<void> {
  await Promise.all([
    services.preferencesController.loadPreferences(),
    services.savedMixController.loadMixes(),
  ]);
  services.mixController.restoreLastMix();
  services.stores.app.setState({ isReady: true });
}

async function restorePendingSummary({ logDatabase, playbackController }: Services): Promise<void> {
  const session = await logDatabase.runOperation(selectPendingSummary);
  if (session) playbackController.restoreSummary(session);
}
