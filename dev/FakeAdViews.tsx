import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/theme';

import type { FakeAdProvider } from './FakeAdProvider';

export function FakeBanner({ adProvider }: { adProvider: FakeAdProvider }): ReactNode {
  if (adProvider.shouldThrowInRender) throw new Error('Injected render failure in FakeBanner');
  return (
    <View style={styles.banner}>
      <AppText variant="caption" isCentered>
        Test ad
      </AppText>
    </View>
  );
}

export function FakeInterstitial({ adProvider }: { adProvider: FakeAdProvider }): ReactNode {
  const { isVisible } = useStore(adProvider.interstitialStore);
  if (!isVisible) return null;
  return (
    <View testID="ad-interstitial" style={[StyleSheet.absoluteFill, styles.interstitial]}>
      <AppText variant="heading">Test interstitial</AppText>
      <Pressable role="button" onPress={() => adProvider.closeInterstitial()} style={styles.closeButton}>
        <AppText variant="button">Close ad</AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    height: 50,
    marginHorizontal: spacing.xl,
    borderRadius: 10,
    backgroundColor: colors.panel,
  },
  interstitial: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.base,
  },
  closeButton: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.secondaryFill },
});
