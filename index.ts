import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/createApp';
import { AndroidNotifications } from '@/platform/AndroidNotifications';
import { MediaControl } from '@/platform/MediaControl';
import { nativeAudio } from '@/platform/nativeAudio';
import { nativeDevice } from '@/platform/nativeDevice';
import { noOpAdProvider } from '@/platform/noOpAdProvider';
import { storageDependencies } from '@/platform/storageDependencies';
import { createServices } from '@/services/createServices';

const mediaControl = new MediaControl();

// The services outlive the React tree: Android unmounts it during playback, and runs the Stop task without one.
const services = createServices({
  ...storageDependencies,
  audioPlatform: nativeAudio,
  notificationPlatform: Platform.OS === 'android' ? new AndroidNotifications(mediaControl) : mediaControl,
  adProvider: noOpAdProvider,
  BannerContent: () => null,
  device: nativeDevice,
  clock: { getTime: () => Date.now() },
  logError: console.warn,
});

registerRootComponent(createApp(services));
