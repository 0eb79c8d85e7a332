import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/ui/DeleteDialog';
import { useListeningHistory } from '@/hooks/useListeningHistory';
import { useServices } from '@/hooks/useServices';
import { formatDuration } from '@/i18n/formatDuration';

export default function ClearHistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const { sessionRecorder } = useServices();
  const seconds = useListeningHistory().history?.allTimeSeconds;
  return (
    <DeleteDialog
      title={t('history.clearTitle')}
      message={
        seconds
          ? t('history.clearMessage', { duration: formatDuration(t, seconds) })
          : t('history.clearMessageWithoutTotal')
      }
      confirmLabel={t('history.clear')}
      failureMessage={t('history.clearFailed')}
      onConfirm={() => sessionRecorder.clearHistory()}
    />
  );
}
