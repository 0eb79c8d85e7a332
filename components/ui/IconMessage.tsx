import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, spacing, tintOpacities } from '@/theme';

import { AppIcon, type GlyphName } from './AppIcon';
import { AppText } from './AppText';

interface Props {
  icon: GlyphName;
  tint: string;
  title: string;
  message: string;
}

/** The centered body of a confirmation, an empty state or an error state. */
export function IconMessage({ icon, tint, title, message }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: applyOpacity(tint, tintOpacities.badge) }]}>
        <AppIcon name={icon} size={30} color={tint} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="body" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    marginVertical: spacing.xs,
    borderRadius: 30,
  },
});
