import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { HistoryContent } from '@/components/history/HistoryContent';
import { HistorySkeleton } from '@/components/history/HistorySkeleton';
import { TabPage } from '@/components/TabPage';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconMessage } from '@/components/ui/IconMessage';
import { Panel } from '@/components/ui/Panel';
import { isHistoryEmpty } from '@/domain/history';
import { useListeningHistory } from '@/hooks/useListeningHistory';
import { colors, spacing } from '@/theme';

export default function HistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const { history, hasError, retryRead } = useListeningHistory();
  const scrollViewRef = useRef<ScrollView>(null);
  const isEmpty = history !== null && isHistoryEmpty(history);

  // Clear history is at the end of the page, and the empty state at its start.
  useEffect(() => {
    if (isEmpty) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isEmpty]);

  return (
    <TabPage title={t('tabs.history')} scrollViewRef={scrollViewRef}>
      {history && <HistoryContent history={history} />}
      {!history && !hasError && <HistorySkeleton />}
      {hasError && (
        <Panel style={{ gap: spacing.md, padding: spacing.xxl }}>
          <IconMessage
            icon="error-outline"
            tint={colors.warning}
            title={t('history.errorTitle')}
            message={t('history.errorMessage')}
          />
          <ActionButton label={t('common.retry')} onPress={retryRead} />
        </Panel>
      )}
    </TabPage>
  );
}
