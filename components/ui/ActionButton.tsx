import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import { AppIcon, type GlyphName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: GlyphName;
  /** Hides the label's text. It remains the accessible name. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  variant = 'primary',
  icon,
  isIconOnly,
  isDisabled,
  style,
  ...props
}: Props): ReactNode {
  const color = isDisabled ? colors.textDisabled : colors.text;
  return (
    <AppPressable
      role="button"
      disabled={isDisabled}
      style={[
        styles.button,
        styles[isDisabled ? 'secondary' : variant],
        icon && !isIconOnly && styles.withIconAndLabel,
        style,
      ]}
      {...props}
    >
      {icon && <AppIcon name={icon} size={24} color={color} />}
      {!isIconOnly && (
        <AppText variant="button" color={color} isCentered style={styles.label}>
          {props.label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
  },
  withIconAndLabel: { paddingRight: 22 },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  secondary: { backgroundColor: colors.secondaryFill },
  destructive: { backgroundColor: colors.destructive },
  label: { flexShrink: 1 },
});
