import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/theme';

export const tileStyles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radii.md, borderWidth: 1, overflow: 'hidden' },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
