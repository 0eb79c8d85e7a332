import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOUND_IDS } from '@/domain/sound';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { spacing } from '@/theme';

import { MixesTile } from './MixesTile';
import { SoundTile } from './SoundTile';

/** These elements never change, so a render of the grid does not re-render them. */
const TILES = [
  ...SOUND_IDS.map((soundId) => <SoundTile key={soundId} soundId={soundId} />),
  <MixesTile key="mixes" />,
];

export function TileGrid(): ReactNode {
  const columnCount = useResponsiveLayout().isSingleColumn ? 1 : 2;
  return (
    <View style={styles.grid}>
      {Array.from({ length: TILES.length / columnCount }, (_, rowIndex) => (
        <View key={rowIndex} testID="tile-row" style={styles.row}>
          {TILES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
