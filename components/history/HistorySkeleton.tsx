import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { colors, spacing } from '@/theme';

import { TotalsRow } from './TotalsRow';

const BAR_HEIGHTS = [48, 84, 64, 36, 96, 56, 112];

export function HistorySkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TotalsRow history={null} testIdPrefix="history" />
      <Panel accessible role="progressbar" aria-label={t('history.loading')}>
        <AppText variant="overline">{t('history.loading')}</AppText>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    height: 172,
    paddingBottom: spacing.xxl,
  },
  bar: { width: 24, borderRadius: 10, backgroundColor: colors.secondaryFill },
});
