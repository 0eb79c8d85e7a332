import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors } from '@/theme';

interface Props {
  label: string;
  /** A sheet has no text field, and does not move for the keyboard of a dialog above it. */
  kind: 'dialog' | 'sheet';
  scrimStyle?: ComponentProps<typeof Animated.View>['style'];
  onDismiss: () => void;
  children: ReactNode;
}

/** The scrim, keyboard avoidance and screen-reader behavior of a modal route. Android Back pops the route. */
export function ModalFrame({ label, kind, scrimStyle, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const justifyContent = kind === 'dialog' ? 'center' : 'flex-end';
  // VoiceOver does not read the label of a container.
  useAnnouncement(label);
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={kind === 'dialog'}
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={{ flex: 1, justifyContent, paddingTop: insets.top, overflow: 'hidden' }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable role="button" aria-label={t('common.close')} onPress={onDismiss} style={styles.scrim} />
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
