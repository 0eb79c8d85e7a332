import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { isStartingOrActive } from '@/domain/playback';
import { useAppStore } from '@/hooks/useAppStore';
import { useEnabledSoundIds } from '@/hooks/useEnabledSoundIds';
import { useServices } from '@/hooks/useServices';

interface Props {
  isIconOnly: boolean;
  style: StyleProp<ViewStyle>;
}

export function PlayStopButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const { playbackController } = useServices();
  const canStop = useAppStore('playback', isStartingOrActive);
  const hasSound = useEnabledSoundIds().length > 0;
  return (
    <ActionButton
      label={canStop ? t('player.stop') : t('player.play')}
      icon={canStop ? 'stop' : 'play-arrow'}
      isDisabled={!hasSound}
      hasHaptic
      onPress={() => (canStop ? playbackController.stopPlayback('user') : playbackController.startPlayback())}
      {...props}
    />
  );
}
