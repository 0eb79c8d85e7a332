import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';

import { AppIcon, type GlyphName } from './AppIcon';
import { AppPressable } from './AppPressable';

interface Props extends AccessibilityProps {
  icon: GlyphName;
  label: string;
  color?: string;
  onPress: () => void;
}

export function IconButton({ icon, color, ...props }: Props): ReactNode {
  return (
    <AppPressable {...props} role="button" style={styles.button}>
      <AppIcon name={icon} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
