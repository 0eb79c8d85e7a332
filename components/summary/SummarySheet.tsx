import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DurationText } from '@/components/history/DurationText';
import { EndReasonText } from '@/components/history/EndReasonText';
import { SoundTotalList } from '@/components/history/SoundTotalList';
import { TotalsRow } from '@/components/history/TotalsRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { InlineWarning } from '@/components/ui/InlineWarning';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Panel } from '@/components/ui/Panel';
import { getRecordedRange, getSessionSeconds, getSoundTotals, type Session } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';
import { useDateLocale } from '@/hooks/useDateLocale';
import { useListeningHistory } from '@/hooks/useListeningHistory';
import { useSheetTransition } from '@/hooks/useSheetTransition';
import { formatTimeRange } from '@/i18n/formatDate';
import { sceneColors, spacing } from '@/theme';

export function SummarySheet({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const transition = useSheetTransition();
  const { history, hasError, retryRead } = useListeningHistory();
  const isUnsaved = useAppStore('log', (state) => state.unsavedSessionIds.includes(session.id));

  return (
    <ModalSheet
      label={t('summary.title')}
      transition={transition}
      footer={<ActionButton label={t('common.done')} onPress={transition.closeSheet} />}
    >
      <View style={styles.header}>
        <AppIcon name="bedtime" size={36} color={sceneColors.moon} />
        <AppText variant="overline" role="heading" isCentered style={styles.heading}>
          {t('summary.thisSession')}
        </AppText>
        <DurationText
          seconds={getSessionSeconds(session)}
          fontSize={60}
          allowFontScaling={false}
          testID="summary-session"
        />
        <AppText variant="caption" isCentered>
          {formatTimeRange(dateLocale, getRecordedRange(session))} ·{' '}
          <EndReasonText endReason={session.endReason} />
        </AppText>
      </View>
      {isUnsaved || hasError ? (
        <Panel style={styles.warning}>
          <InlineWarning message={isUnsaved ? t('summary.notSaved') : t('summary.totalsError')} />
          <ActionButton variant="secondary" label={t('common.retry')} onPress={retryRead} />
        </Panel>
      ) : (
        <TotalsRow history={history} testIdPrefix="summary" />
      )}
      <SoundTotalList soundTotals={getSoundTotals(session)} testIdPrefix="summary" />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.md },
  warning: { gap: spacing.md },
});
