import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { LevelSlider } from '@/components/ui/LevelSlider';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Panel } from '@/components/ui/Panel';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSheetTransition } from '@/hooks/useSheetTransition';
import { colors, spacing } from '@/theme';

export default function VolumeRoute(): ReactNode {
  const { t } = useTranslation();
  const { preferencesController } = useServices();
  const transition = useSheetTransition();
  const volume = useAppStore('preferences', (state) => state.overallVolume);
  const title = t('overallVolume.title');
  return (
    <ModalSheet
      label={title}
      transition={transition}
      header={<SheetHeading title={title} value={volume} />}
      footer={<ActionButton variant="secondary" label={t('common.done')} onPress={transition.closeSheet} />}
    >
      <AppText variant="caption">{t('overallVolume.caption')}</AppText>
      <Panel style={styles.sliderPanel}>
        <AppIcon name="volume-down" color={colors.text} />
        <LevelSlider
          label={title}
          volume={volume}
          tint={colors.accentText}
          onPreview={(value) => preferencesController.previewPreference('overallVolume', value)}
          onCommit={(value) => preferencesController.setPreference('overallVolume', value)}
        />
        <AppIcon name="volume-up" color={colors.text} />
      </Panel>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  sliderPanel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
