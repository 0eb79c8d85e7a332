import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutList } from '@/components/settings/AboutList';
import { RestoreMixSetting } from '@/components/settings/RestoreMixSetting';
import { TimerSettings } from '@/components/settings/TimerSettings';
import { TabPage } from '@/components/TabPage';
import { SectionHeading } from '@/components/ui/SectionHeading';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabPage title={t('tabs.settings')}>
      <TimerSettings />
      <RestoreMixSetting />
      <SectionHeading title={t('settings.about')} />
      <AboutList />
    </TabPage>
  );
}
