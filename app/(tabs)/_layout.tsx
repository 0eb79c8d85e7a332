import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '@/components/ui/AppIcon';
import { colors, textVariants } from '@/theme';

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { name: 'index', titleKey: 'tabs.sounds', icon: 'tune' },
  { name: 'history', titleKey: 'tabs.history', icon: 'bar-chart' },
  { name: 'settings', titleKey: 'tabs.settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textVariants.overline, fontWeight: 'normal', letterSpacing: 1 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.base,
          borderTopColor: colors.panelBorder,
        },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ color }) => <AppIcon name={icon} size={24} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
