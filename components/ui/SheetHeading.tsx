import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface Props {
  title: string;
  value?: number;
}

export function SheetHeading({ title, value }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {value !== undefined && <AppText variant="heading">{value}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.xs },
  title: { flex: 1 },
});
