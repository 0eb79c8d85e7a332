import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/theme';

export const tileStyles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'space-around',
    borderRadius: radii.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: sizes.touchTarget,
    // 12 dp on a phone, and more on a wider tile.
    paddingHorizontal: '7%',
  },
  text: { flex: 1 },
});
