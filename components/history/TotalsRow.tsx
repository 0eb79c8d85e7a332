import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { ListeningHistory } from '@/domain/history';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { colors, radii, spacing } from '@/theme';

import { DurationText } from './DurationText';

const TOTALS = [
  { field: 'todaySeconds', labelKey: 'totals.today', testIdSuffix: 'today' },
  { field: 'weekSeconds', labelKey: 'totals.week', testIdSuffix: 'week' },
  { field: 'allTimeSeconds', labelKey: 'totals.allTime', testIdSuffix: 'all-time' },
] as const;

interface Props {
  /** Null shows a placeholder for each total. */
  history: ListeningHistory | null;
  testIdPrefix: 'history' | 'summary';
}

export function TotalsRow({ history, testIdPrefix }: Props): ReactNode {
  const { t } = useTranslation();
  const { isSingleColumn } = useResponsiveLayout();
  return (
    <View style={[styles.totals, !isSingleColumn && styles.row]}>
      {TOTALS.map(({ field, labelKey, testIdSuffix }) => (
        <Panel
          key={field}
          accessible
          style={[styles.panel, isSingleColumn ? styles.widePanel : styles.narrowPanel]}
        >
          <AppText variant="overline">{t(labelKey)}</AppText>
          <View style={styles.value}>
            {history ? (
              <DurationText
                seconds={history[field]}
                fontSize={20}
                testID={`${testIdPrefix}-${testIdSuffix}`}
              />
            ) : (
              <View style={styles.placeholder} />
            )}
          </View>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  panel: { alignItems: 'center', paddingVertical: 10, borderRadius: radii.sm },
  narrowPanel: { flex: 1, flexDirection: 'column-reverse', paddingHorizontal: 0 },
  widePanel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { minHeight: 28, justifyContent: 'center' },
  placeholder: { width: 56, height: 14, borderRadius: 7, backgroundColor: colors.secondaryFill },
});
