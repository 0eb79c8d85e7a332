import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { TICK_INTERVAL_MS } from '@/domain/playback';
import { nativeDevice } from '@/platform/nativeDevice';
import { storageDependencies } from '@/platform/storageDependencies';
import { createServices } from '@/services/createServices';

import { BrowserAudioBackend } from './BrowserAudioBackend';
import { createDevControls } from './createDevControls';
import { DatabaseFaultInjector } from './DatabaseFaultInjector';
import { FakeAdProvider } from './FakeAdProvider';
import { FakeBanner, FakeInterstitial } from './FakeAdViews';
import { FakeAudioPlatform } from './FakeAudioPlatform';
import { FakeClock } from './FakeClock';
import { FakeNotificationPlatform } from './FakeNotificationPlatform';

const clock = new FakeClock(() => Date.now());
const audioBackend = new BrowserAudioBackend();
const databaseFaults = new DatabaseFaultInjector();
const adProvider = new FakeAdProvider();
const dependencies = {
  ...storageDependencies,
  openDatabase: async () => databaseFaults.wrapDatabase(await storageDependencies.openDatabase()),
  audioPlatform: new FakeAudioPlatform(audioBackend, clock),
  notificationPlatform: new FakeNotificationPlatform(),
  adProvider,
  BannerContent: () => <FakeBanner adProvider={adProvider} />,
  device: {
    ...nativeDevice,
    openSystemSettings: () => console.info('A phone opens its system settings here.'),
  },
  clock,
  logError: console.warn,
};
const services = createServices(dependencies);
const App = createApp(services);

setInterval(() => clock.emitTick(), TICK_INTERVAL_MS);
globalThis.devControls = createDevControls(services, { ...dependencies, audioBackend, databaseFaults });

registerRootComponent(() => (
  <>
    <App />
    <FakeInterstitial adProvider={adProvider} />
  </>
));
