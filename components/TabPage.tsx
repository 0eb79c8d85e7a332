import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { DockedPlayer } from './playback/DockedPlayer';
import { AppText } from './ui/AppText';
import { Backdrop } from './ui/Backdrop';
import { ContentColumn } from './ui/ContentColumn';

interface Props {
  title: string;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of History and Settings: a title, scrolling content, and the player during a session. */
export function TabPage({ title, scrollViewRef, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Backdrop>
      <ScrollView ref={scrollViewRef} tabIndex={0} style={{ marginTop: insets.top }}>
        <ContentColumn style={styles.content}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          {children}
        </ContentColumn>
      </ScrollView>
      <DockedPlayer />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingVertical: spacing.lg },
  title: { marginHorizontal: 6 },
});
