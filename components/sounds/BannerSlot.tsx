import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

/** Takes no space unless a banner has loaded. */
export function BannerSlot(): ReactNode {
  const { adScheduler, BannerContent } = useServices();
  const isBannerVisible = useAppStore('ads', (state) => state.isBannerVisible);

  useFocusEffect(
    useCallback(() => {
      adScheduler.setSoundsScreenFocused(true);
      return () => adScheduler.setSoundsScreenFocused(false);
    }, [adScheduler]),
  );

  if (!isBannerVisible) return null;
  return (
    <View testID="ad-banner">
      <BannerContent />
    </View>
  );
}
