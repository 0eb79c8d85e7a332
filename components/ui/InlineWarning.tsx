import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, spacing } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function InlineWarning({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.warning}>
      <AppIcon name="error-outline" size={18} color={colors.warning} />
      <AppText variant="caption" color={colors.warning} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
