import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatDuration } from '@/i18n/formatDuration';
import { colors, fontFamilies } from '@/theme';

/** A duration with more digits than this shrinks in proportion, so that it keeps its width. */
const FULL_SIZE_DIGIT_COUNT = 4.5;
const MIN_FONT_SIZE = 11;

interface Props extends Pick<TextProps, 'testID' | 'allowFontScaling'> {
  seconds: number;
  fontSize: number;
}

/** A duration with heavy numerals and small units. */
export function DurationText({ seconds, fontSize, ...textProps }: Props): ReactNode {
  const { t } = useTranslation();
  const duration = formatDuration(t, seconds);
  const digitCount = duration.replace(/\D/g, '').length;
  const numeralSize = fontSize * Math.min(1, FULL_SIZE_DIGIT_COUNT / digitCount);
  const unitStyle = {
    fontFamily: fontFamilies.bold,
    fontSize: Math.max(MIN_FONT_SIZE, numeralSize * 0.4),
    color: colors.textSecondary,
    letterSpacing: 0,
  };
  return (
    <AppText
      variant="numeral"
      isCentered
      style={{ fontSize: numeralSize, letterSpacing: -numeralSize / 40 }}
      {...textProps}
    >
      {duration.split(/(\d+)/).map((part, index) => (
        <Text key={index} style={index % 2 === 0 && unitStyle}>
          {part}
        </Text>
      ))}
    </AppText>
  );
}
