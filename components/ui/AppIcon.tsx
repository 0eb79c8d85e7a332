import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { type ColorValue, View } from 'react-native';

import { colors } from '@/theme';

export type GlyphName = keyof typeof MaterialIcons.glyphMap;

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorValue;
}

/** Decorative: the control that contains an icon has the accessible name. */
export function AppIcon({ name, size = 22, color = colors.accentText }: Props): ReactNode {
  return (
    <View aria-hidden>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
}
