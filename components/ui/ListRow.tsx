import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '@/hooks/useResponsiveLayout';
import { spacing } from '@/theme';

import { AppText } from './AppText';

interface Props {
  leading: ReactNode;
  title: string;
  titleColor?: string;
  /** Shown at the end of the title's line, or under it when both do not fit. */
  value?: string;
  caption?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ leading, title, titleColor, value, caption, trailing }: Props): ReactNode {
  const { isStacked } = useResponsiveLayout();
  return (
    <View style={styles.row}>
      {!isStacked && leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {value !== undefined && <AppText variant="label">{value}</AppText>}
        </View>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 58 },
  text: { flex: 1, paddingVertical: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});
