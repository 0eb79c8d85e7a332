import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

export function PermissionHint(): ReactNode {
  const { t } = useTranslation();
  const { stores, device } = useServices();
  useAnnouncement(t('permissionHint.title'));

  function dismissHint(): void {
    stores.notices.setState({ isPermissionHintVisible: false });
  }

  function openSettings(): void {
    dismissHint();
    device.openSystemSettings();
  }

  return (
    <View style={styles.hint}>
      <ScrollView alwaysBounceVertical={false}>
        <ListRow
          leading={<AppIcon name="notifications-off" />}
          title={t('permissionHint.title')}
          caption={t('permissionHint.message')}
        />
      </ScrollView>
      <ButtonRow>
        <ActionButton variant="secondary" label={t('permissionHint.dismiss')} onPress={dismissHint} />
        <ActionButton label={t('permissionHint.openSettings')} onPress={openSettings} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1, gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.sm },
});
