import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/ui/ContentColumn';
import { FadeTransition } from '@/components/ui/FadeTransition';
import { useAppStore } from '@/hooks/useAppStore';
import { colors, radii, shadows, spacing } from '@/theme';

import { AboveModals } from './AboveModals';
import { PermissionHint } from './PermissionHint';
import { ToastMessage } from './ToastMessage';

/** Shows the toast and the permission hint at the top of any screen. */
export function NoticeOverlay(): ReactNode {
  const insets = useSafeAreaInsets();
  const { toast, isPermissionHintVisible } = useAppStore('notices', (state) => state);
  return (
    <AboveModals>
      <ContentColumn style={[styles.overlay, { top: Math.max(insets.top, spacing.lg) }]}>
        {toast && (
          <FadeTransition style={styles.notice}>
            <ToastMessage toast={toast} />
          </FadeTransition>
        )}
        {isPermissionHintVisible && (
          <FadeTransition style={[styles.notice, styles.hint]}>
            <PermissionHint />
          </FadeTransition>
        )}
      </ContentColumn>
    </AboveModals>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', maxHeight: '70%', gap: spacing.sm, pointerEvents: 'box-none' },
  notice: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.notice,
    boxShadow: shadows.raised,
  },
  hint: { flexShrink: 1 },
});
