import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { ListRow } from '@/components/ui/ListRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { formatMixTitle } from '@/i18n/formatPlayback';
import type { Toast } from '@/stores/createStores';
import { colors, spacing } from '@/theme';

const TOAST_DURATION_MS = 6000;

export function ToastMessage({ toast }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const { stores } = useServices();
  const isForeground = useAppStore('app', (state) => state.isForeground);
  const message = t(`toasts.${toast.messageKey}`, { soundNames: formatMixTitle(t, toast.soundIds ?? []) });
  useAnnouncement(message);

  // A toast raised on a locked phone stays until the user can read it.
  useEffect(() => {
    if (!isForeground) return;
    const timeoutId = setTimeout(() => stores.notices.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [stores, toast, isForeground]);

  return (
    <View accessible role="alert" style={styles.toast}>
      <ListRow leading={<AppIcon name="error-outline" color={colors.warning} />} title={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
