import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseModal } from '@/hooks/useCloseModal';
import { colors, sizes, spacing } from '@/theme';

import { ModalFrame } from './ModalFrame';
import { Panel } from './Panel';

interface Props {
  label: string;
  children: ReactNode;
}

export function ModalDialog({ label, children }: Props): ReactNode {
  const closeModal = useCloseModal();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={label} kind="dialog" onDismiss={closeModal}>
      <Panel style={[styles.dialog, { marginBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Panel>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: sizes.maxDialogWidth,
    marginTop: spacing.sm,
    padding: 0,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  content: { gap: 10, padding: spacing.xl },
});
