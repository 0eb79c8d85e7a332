import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme';

export function AboutList(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListGroup>
      <ListRow
        leading={<AppIcon name="lock" />}
        title={t('settings.privacyTitle')}
        caption={t('settings.privacyCaption')}
      />
      <AppPressable role="button" label={t('credits.title')} onPress={() => router.navigate('/credits')}>
        <ListRow
          leading={<AppIcon name="library-music" />}
          title={t('credits.title')}
          trailing={<AppIcon name="chevron-right" color={colors.textSecondary} />}
        />
      </AppPressable>
      <ListRow
        leading={<AppIcon name="info-outline" />}
        title={t('settings.version')}
        trailing={<AppText variant="caption">{device.appVersion}</AppText>}
      />
    </ListGroup>
  );
}
