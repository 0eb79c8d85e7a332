import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { type DayTotal, sumDays } from '@/domain/history';
import { useDateLocale } from '@/hooks/useDateLocale';
import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { formatDay, formatFullWeekday } from '@/i18n/formatDate';
import { roundToMinutes } from '@/i18n/formatDuration';
import { colors, spacing } from '@/theme';

const BAR_THICKNESS = 24;
const MIN_BAR_LENGTH = 5;
const MAX_BAR_LENGTH = 112;
/** The scale covers at least this, so that a day of a few seconds does not fill the chart. */
const MIN_SCALE_SECONDS = 5 * 60;

interface BarProps {
  /** From 0 to 1. */
  fraction: number;
  isToday: boolean;
  isHorizontal: boolean;
}

function Bar({ fraction, isToday, isHorizontal }: BarProps): ReactNode {
  const gradientId = useId();
  const length = Math.max(MIN_BAR_LENGTH, Math.round(fraction * MAX_BAR_LENGTH));
  const size = isHorizontal
    ? { width: length, height: BAR_THICKNESS }
    : { width: BAR_THICKNESS, height: length };
  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.accentText} />
          <Stop offset={1} stopColor={colors.accent} />
        </LinearGradient>
      </Defs>
      <Rect
        {...size}
        rx={Math.min(10, length / 2)}
        fill={fraction > 0 ? `url(#${gradientId})` : colors.track}
        opacity={isToday ? 1 : 0.72}
      />
    </Svg>
  );
}

interface Props {
  days: DayTotal[];
  now: number;
}

/** Minutes per day. With large text, seven labels do not fit side by side, so the bars are horizontal. */
export function DailyChart({ days, now }: Props): ReactNode {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const isHorizontal = useResponsiveLayout().isLargeText;
  const scaleSeconds = Math.max(MIN_SCALE_SECONDS, ...days.map(({ seconds }) => seconds));
  const averageMinutes = roundToMinutes(sumDays(days) / days.length);

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="overline" role="heading" style={styles.title}>
          {t('history.chartTitle')}
        </AppText>
        {averageMinutes > 0 && (
          <AppText variant="caption">{t('history.dailyAverage', { minutes: averageMinutes })}</AppText>
        )}
      </View>
      <View style={isHorizontal ? styles.rows : styles.columns}>
        {days.map(({ dayStart, seconds }, index) => {
          const isToday = index === days.length - 1;
          const minutes = roundToMinutes(seconds);
          const dayName = isToday ? t('calendar.today') : formatFullWeekday(dateLocale, dayStart);
          const color = isToday ? colors.text : colors.textSecondary;
          return (
            <View
              key={dayStart}
              accessible
              role="img"
              aria-label={`${dayName}, ${t('duration.spokenMinutes', { count: minutes })}`}
              style={isHorizontal ? styles.row : styles.column}
            >
              <AppText
                variant="figure"
                color={color}
                style={isHorizontal ? styles.rowLabel : styles.columnLabel}
              >
                {formatDay(dateLocale, dayStart, now)}
              </AppText>
              <Bar fraction={seconds / scaleSeconds} isToday={isToday} isHorizontal={isHorizontal} />
              <AppText variant="figure" color={color}>
                {minutes}
              </AppText>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
  columns: { flexDirection: 'row', minHeight: 120 },
  column: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: 6 },
  // "Today" may be wider than its column on a narrow phone.
  columnLabel: { width: 56, textAlign: 'center' },
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rowLabel: { width: 76 },
});
