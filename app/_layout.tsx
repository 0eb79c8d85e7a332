import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorPage } from '@/components/ErrorPage';
import { NoticeOverlay } from '@/components/notices/NoticeOverlay';
import { useAppStore } from '@/hooks/useAppStore';
import { useSummaryNavigation } from '@/hooks/useSummaryNavigation';
import { colors, fontAssets } from '@/theme';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.base } };
const MODAL_ROUTES = ['summary', 'mixes', 'name-mix', 'delete-mix', 'volume', 'credits', 'clear-history'];

/** A modal opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return <ErrorPage errorType="unexpectedError" onAction={retry} />;
}

function RootNavigator(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useSummaryNavigation();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
      ))}
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialIcons.font });
  const isReady = useAppStore('app', (state) => state.isReady);
  if (!isReady || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <RootNavigator />
        <NoticeOverlay />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
