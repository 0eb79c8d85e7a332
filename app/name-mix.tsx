import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MixNameField } from '@/components/mixes/MixNameField';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ModalDialog } from '@/components/ui/ModalDialog';
import type { SavedMixError } from '@/domain/savedMix';
import { useAppStore } from '@/hooks/useAppStore';
import { useCloseModal } from '@/hooks/useCloseModal';
import { useRouteMix } from '@/hooks/useRouteMix';
import { useServices } from '@/hooks/useServices';

/** Renames the mix given by `mixId`, or without one saves the current mix. */
export default function NameMixRoute(): ReactNode {
  const { t } = useTranslation();
  const { savedMixController, stores } = useServices();
  const closeModal = useCloseModal();
  const savedMix = useRouteMix();
  const draftKey = savedMix?.id ?? 'new';
  const name = useAppStore('nameDrafts', (drafts) => drafts[draftKey]) ?? savedMix?.name ?? '';
  const [error, setError] = useState<SavedMixError | null>(null);
  const title = savedMix ? t('mixes.renameTitle') : t('mixes.saveTitle');

  function changeName(value: string): void {
    stores.nameDrafts.setState({ [draftKey]: value });
    setError(null);
  }

  function discardDraftAndClose(): void {
    stores.nameDrafts.setState({ [draftKey]: undefined });
    closeModal();
  }

  async function submitName(): Promise<void> {
    const result = await (savedMix
      ? savedMixController.renameMix(savedMix, name)
      : savedMixController.saveCurrentMix(name));
    if (result) setError(result);
    else discardDraftAndClose();
  }

  return (
    <ModalDialog label={title}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <MixNameField value={name} error={error} onChangeText={changeName} onSubmitEditing={submitName} />
      <ButtonRow>
        <ActionButton variant="secondary" label={t('common.cancel')} onPress={discardDraftAndClose} />
        <ActionButton label={t('common.save')} onPress={submitName} />
      </ButtonRow>
    </ModalDialog>
  );
}
