import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { validateNewMix } from '@/domain/savedMix';
import { useAppStore } from '@/hooks/useAppStore';
import { useEnabledSoundIds } from '@/hooks/useEnabledSoundIds';
import { formatSavedMixError } from '@/i18n/formatSavedMixError';

/** When the current mix cannot be saved, the button is disabled and says why. */
export function SaveMixButton(): ReactNode {
  const { t } = useTranslation();
  const soundCount = useEnabledSoundIds().length;
  const error = useAppStore('savedMixes', ({ mixes }) => validateNewMix(soundCount, mixes));
  return (
    <>
      {error && (
        <AppText variant="caption" isCentered>
          {formatSavedMixError(t, error)}
        </AppText>
      )}
      <ActionButton
        icon="add"
        label={t('mixes.saveCurrent')}
        isDisabled={error !== null}
        onPress={() => router.navigate('/name-mix')}
      />
    </>
  );
}
