import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { colors } from '@/theme';

export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  return (
    <LinearGradient
      colors={colors.backdrop}
      start={{ x: 0.25, y: 0 }}
      end={{ x: 0.75, y: 1 }}
      style={{ flex: 1 }}
    >
      {children}
    </LinearGradient>
  );
}
