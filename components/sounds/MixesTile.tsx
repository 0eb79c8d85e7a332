import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme';

import { TileLabel } from './TileLabel';
import { tileStyles } from './tileStyles';

export function MixesTile(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppPressable
      role="button"
      label={t('mixes.title')}
      accessibilityHint={t('mixes.tileCaption')}
      onPress={() => router.navigate('/mixes')}
      style={[tileStyles.tile, styles.outline]}
    >
      <View style={tileStyles.row}>
        <TileLabel icon="bookmarks" tint={colors.accentText} text={t('mixes.title')} />
        <AppIcon name="chevron-right" color={colors.text} />
      </View>
      <View style={tileStyles.row}>
        <AppText variant="caption" style={tileStyles.text}>
          {t('mixes.tileCaption')}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  outline: { borderStyle: 'dashed', borderColor: colors.track },
});
