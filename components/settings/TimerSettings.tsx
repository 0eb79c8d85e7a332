import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimerChips } from '@/components/playback/TimerChips';
import { AppIcon } from '@/components/ui/AppIcon';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { FADE_SECONDS_CHOICES } from '@/domain/timer';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { formatDuration } from '@/i18n/formatDuration';

export function TimerSettings(): ReactNode {
  const { t } = useTranslation();
  const { preferencesController } = useServices();
  const defaultTimer = useAppStore('preferences', (state) => state.defaultTimer);
  const fadeSeconds = useAppStore('preferences', (state) => state.fadeSeconds);
  return (
    <Panel style={styles.panel}>
      <ListRow leading={<AppIcon name="timer" />} title={t('settings.defaultTimer')} />
      <TimerChips
        label={t('settings.defaultTimer')}
        selectedValue={defaultTimer}
        onSelect={(value) => preferencesController.setPreference('defaultTimer', value)}
      />
      <ListRow leading={<AppIcon name="trending-down" />} title={t('settings.fadeLength')} />
      <ChipGroup
        label={t('settings.fadeLength')}
        options={FADE_SECONDS_CHOICES.map((value) => ({ value, label: formatDuration(t, value) }))}
        selectedValue={fadeSeconds}
        onSelect={(value) => preferencesController.setPreference('fadeSeconds', value)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 2 },
});
