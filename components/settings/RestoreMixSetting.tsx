import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppPressable } from '@/components/ui/AppPressable';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

export function RestoreMixSetting(): ReactNode {
  const { t } = useTranslation();
  const { preferencesController } = useServices();
  const restoreLastMix = useAppStore('preferences', (state) => state.restoreLastMix);
  return (
    <ListGroup>
      <AppPressable
        role="switch"
        label={t('settings.restoreLastMix')}
        aria-checked={restoreLastMix}
        hasHaptic
        onPress={() => preferencesController.setPreference('restoreLastMix', !restoreLastMix)}
      >
        <ListRow
          leading={<AppIcon name="restore" />}
          title={t('settings.restoreLastMix')}
          trailing={<SwitchIndicator isOn={restoreLastMix} />}
        />
      </AppPressable>
    </ListGroup>
  );
}
