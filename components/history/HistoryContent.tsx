import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScenePanel } from '@/components/scene/ScenePanel';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { isHistoryEmpty, type ListeningHistory } from '@/domain/history';

import { ClearHistoryButton } from './ClearHistoryButton';
import { DailyChart } from './DailyChart';
import { RecentSessionList } from './RecentSessionList';
import { SoundTotalList } from './SoundTotalList';
import { TotalsRow } from './TotalsRow';

export function HistoryContent({ history }: { history: ListeningHistory }): ReactNode {
  const { t } = useTranslation();
  const { days, readAt, soundTotals, recentSessions } = history;
  const isEmpty = isHistoryEmpty(history);
  return (
    <>
      {isEmpty && (
        <ScenePanel>
          <AppText variant="subheading" isCentered>
            {t('history.empty')}
          </AppText>
          <ActionButton label={t('history.chooseSound')} onPress={() => router.navigate('/')} />
        </ScenePanel>
      )}
      <TotalsRow history={history} testIdPrefix="history" />
      <DailyChart days={days} now={readAt} />
      {soundTotals.length > 0 && (
        <>
          <SectionHeading title={t('history.bySound')} />
          <SoundTotalList
            soundTotals={soundTotals}
            testIdPrefix="history"
            footnote={soundTotals.length > 1 ? t('history.layeredNote') : undefined}
          />
        </>
      )}
      {!isEmpty && (
        <>
          <SectionHeading title={t('history.recentSessions')} />
          <RecentSessionList sessions={recentSessions} now={readAt} />
          <ClearHistoryButton />
        </>
      )}
    </>
  );
}
