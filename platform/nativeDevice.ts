import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import type { Device } from '@/services/ports';

export const nativeDevice: Device = {
  appVersion: Constants.expoConfig?.version,
  getLocale: () => ({
    languageCodes: getLocales().map(({ languageCode }) => languageCode),
    uses24HourClock: getCalendars()[0].uses24hourClock === true,
  }),
  observeForeground(listener) {
    // iOS reports "inactive" under the control center and the app switcher, where the screen is still visible.
    listener(AppState.currentState !== 'background');
    AppState.addEventListener('change', (state) => listener(state !== 'background'));
  },
  playHaptic() {
    // On Android, impactAsync runs the vibration motor for 50 ms, which is too long for touch feedback.
    if (Platform.OS === 'android')
      void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
    else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  },
  openSystemSettings: () => void Linking.openSettings(),
  openUrl: (url) => void Linking.openURL(url),
};
