import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoundId } from '@/domain/sound';
import { applyOpacity, soundStyles, tintOpacities } from '@/theme';

import { AppIcon } from './AppIcon';

export function SoundBadge({ soundId }: { soundId: SoundId }): ReactNode {
  const { icon, tint } = soundStyles[soundId];
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(tint, tintOpacities.badge) }]}>
      <AppIcon name={icon} size={20} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 36, height: 36, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
});
