import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseModal } from '@/hooks/useCloseModal';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme';

import { ActionButton } from './ActionButton';
import { IconMessage } from './IconMessage';
import { InlineWarning } from './InlineWarning';
import { ModalDialog } from './ModalDialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** Shown when `onConfirm` rejects. */
  failureMessage: string;
  onConfirm: () => Promise<void>;
}

export function DeleteDialog({ title, message, confirmLabel, failureMessage, onConfirm }: Props): ReactNode {
  const { t } = useTranslation();
  const { logError } = useServices();
  const closeModal = useCloseModal();
  const [status, setStatus] = useState<'ready' | 'pending' | 'failed'>('ready');

  async function confirmDeletion(): Promise<void> {
    setStatus('pending');
    try {
      await onConfirm();
      closeModal();
    } catch (error) {
      logError(error);
      setStatus('failed');
    }
  }

  return (
    <ModalDialog label={title}>
      <IconMessage icon="delete-outline" tint={colors.destructiveText} title={title} message={message} />
      {status === 'failed' && <InlineWarning message={failureMessage} />}
      <ActionButton
        variant="destructive"
        label={confirmLabel}
        isDisabled={status === 'pending'}
        onPress={confirmDeletion}
      />
      <ActionButton variant="secondary" label={t('common.keep')} onPress={closeModal} />
    </ModalDialog>
  );
}
