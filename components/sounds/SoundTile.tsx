import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { FadeTransition } from '@/components/ui/FadeTransition';
import { LevelSlider } from '@/components/ui/LevelSlider';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { SOUND_IDS, type SoundId } from '@/domain/sound';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { applyOpacity, colors, soundStyles, tintOpacities } from '@/theme';

import { TileLabel } from './TileLabel';
import { TilePattern } from './TilePattern';
import { tileStyles } from './tileStyles';

/** Fits "100" at font scale 1, so the slider keeps its length while the number changes. */
const VALUE_WIDTH = 25;

export function SoundTile({ soundId }: { soundId: SoundId }): ReactNode {
  const { t } = useTranslation();
  const { mixController } = useServices();
  const { fontScale } = useWindowDimensions();
  const { enabled, volume } = useAppStore('selection', ({ mix }) => mix[SOUND_IDS.indexOf(soundId)]);
  const { icon, tint } = soundStyles[soundId];
  const soundName = t(`soundNames.${soundId}`);
  const surfaceStyle = enabled
    ? { borderColor: applyOpacity(tint, tintOpacities.tileBorder) }
    : { borderColor: colors.panelBorder, backgroundColor: colors.panel };

  return (
    <View style={[tileStyles.tile, surfaceStyle]}>
      {enabled && (
        <FadeTransition style={StyleSheet.absoluteFill}>
          <LinearGradient
            colors={[applyOpacity(tint, tintOpacities.tileStart), applyOpacity(tint, tintOpacities.tileEnd)]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        </FadeTransition>
      )}
      <TilePattern soundId={soundId} isEnabled={enabled} />
      <AppPressable
        role="switch"
        label={soundName}
        aria-checked={enabled}
        hasHaptic
        onPress={() => mixController.setSoundEnabled(soundId, !enabled)}
        style={tileStyles.row}
      >
        <TileLabel icon={icon} tint={tint} text={soundName} />
        <SwitchIndicator isOn={enabled} tint={tint} />
      </AppPressable>
      <View style={tileStyles.row}>
        <LevelSlider
          label={t('sounds.volumeLabel', { soundName })}
          volume={volume}
          tint={tint}
          isDisabled={!enabled}
          onPreview={(value) => mixController.previewVolume(soundId, value)}
          onCommit={(value) => mixController.commitVolume(soundId, value)}
        />
        <View aria-hidden style={{ minWidth: VALUE_WIDTH * fontScale, alignItems: 'flex-end' }}>
          <AppText variant="figure" color={enabled ? colors.text : colors.textSecondary}>
            {enabled ? volume : t('sounds.off')}
          </AppText>
        </View>
      </View>
    </View>
  );
}
