import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppPressable } from '@/components/ui/AppPressable';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { isStartingOrActive } from '@/domain/playback';
import { useAppStore } from '@/hooks/useAppStore';
import { colors } from '@/theme';

export function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation();
  const isDisabled = useAppStore('playback', isStartingOrActive);
  const color = isDisabled ? colors.textDisabled : colors.destructiveText;
  const caption = isDisabled ? t('history.clearUnavailable') : undefined;
  return (
    <ListGroup>
      <AppPressable
        role="button"
        label={t('history.clear')}
        accessibilityHint={caption}
        disabled={isDisabled}
        onPress={() => router.navigate('/clear-history')}
      >
        <ListRow
          leading={<AppIcon name="delete-outline" color={color} />}
          title={t('history.clear')}
          titleColor={color}
          caption={caption}
        />
      </AppPressable>
    </ListGroup>
  );
}
