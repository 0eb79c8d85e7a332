import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { colors, REDUCED_MAX_FONT_SCALE, spacing } from '@/theme';

import { PlayStopButton } from './PlayStopButton';

const MIN_WIDTH_FOR_BUTTON_LABEL = 375;

interface Props {
  title: string;
  caption: string;
  /** A control shown before Play or Stop. */
  accessory?: ReactNode;
}

export function PlayerPill({ title, caption, accessory }: Props): ReactNode {
  const { width, isStacked, isSingleColumn } = useResponsiveLayout();
  return (
    <Panel style={[styles.pill, !isStacked && styles.row]}>
      <View style={isStacked ? styles.stackedText : styles.inlineText}>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE} style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View style={styles.row}>
        {accessory}
        <PlayStopButton
          isIconOnly={!isStacked && (width < MIN_WIDTH_FOR_BUTTON_LABEL || isSingleColumn)}
          style={isStacked && styles.stackedButton}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  pill: { padding: 7, borderRadius: 34, backgroundColor: colors.player },
  row: { flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1, paddingLeft: 13 },
  stackedText: { paddingHorizontal: 13, paddingVertical: spacing.sm },
  caption: { fontVariant: ['tabular-nums'] },
  stackedButton: { flex: 1 },
});
