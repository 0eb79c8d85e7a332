import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { sizes, spacing } from '@/theme';

/** Applies the screen margins, and centers the content at a readable width on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
});
