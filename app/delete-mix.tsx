import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/ui/DeleteDialog';
import { DismissedModal } from '@/components/ui/DismissedModal';
import { useRouteMix } from '@/hooks/useRouteMix';
import { useServices } from '@/hooks/useServices';

export default function DeleteMixRoute(): ReactNode {
  const { t } = useTranslation();
  const { savedMixController } = useServices();
  const savedMix = useRouteMix();
  if (!savedMix) return <DismissedModal />;
  return (
    <DeleteDialog
      title={t('mixes.deleteTitle')}
      message={t('mixes.deleteMessage', { name: savedMix.name })}
      confirmLabel={t('mixes.deleteConfirm')}
      failureMessage={t('mixes.errors.writeFailed')}
      onConfirm={() => savedMixController.deleteMix(savedMix.id)}
    />
  );
}
