import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, REDUCED_MAX_FONT_SCALE, textVariants } from '@/theme';

type Variant = keyof typeof textVariants;

const SECONDARY_VARIANTS: Variant[] = ['body', 'caption', 'overline'];
/** These are large already, and at 200% a single word would be wider than a small phone. */
const LARGE_VARIANTS: Variant[] = ['title', 'heading'];

interface Props extends TextProps {
  variant: Variant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant, color, isCentered, style, ...textProps }: Props): ReactNode {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: color ?? defaultColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
