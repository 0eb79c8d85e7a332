import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import type { SoundId } from '@/domain/sound';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { spacing } from '@/theme';

import { NightScene } from './NightScene';

interface Props {
  soundIds?: SoundId[];
  children: ReactNode;
}

/** A panel with the night scene above its content, for a screen that has no data to show. */
export function ScenePanel({ soundIds, children }: Props): ReactNode {
  const { sceneScale } = useResponsiveLayout();
  const [width, setWidth] = useState(0);
  return (
    <Panel style={styles.panel}>
      <View
        style={{ height: 164 * sceneScale }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <NightScene width={width} moonX={width * 0.78} scale={sceneScale} soundIds={soundIds} />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.md },
});
