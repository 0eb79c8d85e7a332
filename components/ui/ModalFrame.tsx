import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

interface Props {
  label: string;
  justifyContent: 'center' | 'flex-end';
  scrimStyle?: ComponentProps<typeof Animated.View>['style'];
  onDismiss: () => void;
  children: ReactNode;
}

/** The scrim, keyboard avoidance and screen-reader behavior of a modal route. Android Back pops the route. */
export function ModalFrame({ label, justifyContent, scrimStyle, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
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
