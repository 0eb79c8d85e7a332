import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedMixList } from '@/components/mixes/SavedMixList';
import { SaveMixButton } from '@/components/mixes/SaveMixButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconMessage } from '@/components/ui/IconMessage';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Panel } from '@/components/ui/Panel';
import { SheetHeading } from '@/components/ui/SheetHeading';
import type { SavedMix } from '@/domain/savedMix';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSheetTransition } from '@/hooks/useSheetTransition';
import { colors } from '@/theme';

export default function MixesRoute(): ReactNode {
  const { t } = useTranslation();
  const { mixController, savedMixController } = useServices();
  const transition = useSheetTransition();
  const hasReadError = useAppStore('savedMixes', (state) => state.hasReadError);
  const retryButton = (
    <ActionButton label={t('common.retry')} onPress={() => savedMixController.loadMixes()} />
  );

  function applyMix(savedMix: SavedMix): void {
    mixController.applySavedMix(savedMix);
    transition.closeSheet();
  }

  return (
    <ModalSheet
      label={t('mixes.title')}
      transition={transition}
      header={<SheetHeading title={t('mixes.title')} />}
      footer={hasReadError ? retryButton : <SaveMixButton />}
    >
      {hasReadError ? (
        <Panel>
          <IconMessage
            icon="error-outline"
            tint={colors.warning}
            title={t('mixes.readErrorTitle')}
            message={t('mixes.readErrorMessage')}
          />
        </Panel>
      ) : (
        <SavedMixList onApply={applyMix} />
      )}
    </ModalSheet>
  );
}
