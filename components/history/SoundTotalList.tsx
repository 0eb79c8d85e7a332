import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { SoundBadge } from '@/components/ui/SoundBadge';
import type { SoundTotal } from '@/domain/session';
import { formatDuration } from '@/i18n/formatDuration';
import { colors, soundStyles, spacing } from '@/theme';

interface Props {
  soundTotals: SoundTotal[];
  testIdPrefix: 'history' | 'summary';
  footnote?: string;
}

export function SoundTotalList({ soundTotals, testIdPrefix, footnote }: Props): ReactNode {
  const { t } = useTranslation();
  const maxSeconds = Math.max(1, ...soundTotals.map(({ seconds }) => seconds));
  return (
    <Panel style={styles.panel}>
      {soundTotals.map(({ soundId, seconds }) => (
        <View key={soundId} accessible style={styles.row}>
          <SoundBadge soundId={soundId} />
          <View style={styles.details}>
            <View style={styles.labels}>
              <AppText variant="label">{t(`soundNames.${soundId}`)}</AppText>
              <AppText variant="caption" testID={`${testIdPrefix}-sound-${soundId}`}>
                {formatDuration(t, seconds)}
              </AppText>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * seconds) / maxSeconds}%`, backgroundColor: soundStyles[soundId].tint },
                ]}
              />
            </View>
          </View>
        </View>
      ))}
      {footnote !== undefined && <AppText variant="caption">{footnote}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: { borderRadius: 2, backgroundColor: colors.panelBorder },
  bar: { minWidth: 4, height: 4, borderRadius: 2 },
});
