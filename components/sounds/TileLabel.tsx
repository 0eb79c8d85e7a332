import type { ReactNode } from 'react';

import { AppIcon, type GlyphName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';

import { tileStyles } from './tileStyles';

interface Props {
  icon: GlyphName;
  tint: string;
  text: string;
}

export function TileLabel({ icon, tint, text }: Props): ReactNode {
  const { isTablet, isLargeText } = useResponsiveLayout();
  return (
    <>
      <AppIcon name={icon} size={isTablet || isLargeText ? 28 : 20} color={tint} />
      <AppText variant={isTablet ? 'subheading' : 'label'} style={tileStyles.text}>
        {text}
      </AppText>
    </>
  );
}
