import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
  },
});
