import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { PRESSED_OPACITY, sizes } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  role: Role;
  label: string;
  onPress: () => void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that requires a role and a name, and has a 48 dp target and a pressed state. */
export function AppPressable({ label, onPress, hasHaptic, style, ...pressableProps }: Props): ReactNode {
  const { device } = useServices();
  return (
    <Pressable
      aria-label={label}
      onPress={() => {
        onPress();
        if (hasHaptic) device.playHaptic();
      }}
      style={({ pressed }) => [
        { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
