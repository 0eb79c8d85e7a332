import type { ReactNode } from 'react';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppPressable } from '@/components/ui/AppPressable';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme';

interface Props {
  leading: ReactNode;
  title: string;
  description?: string;
  url: string;
}

export function ExternalLinkRow({ leading, title, description, url }: Props): ReactNode {
  const { device } = useServices();
  const { hostname } = new URL(url);
  const caption = description ? `${description} · ${hostname}` : hostname;
  return (
    <AppPressable role="link" label={`${title}, ${caption}`} onPress={() => device.openUrl(url)}>
      <ListRow
        leading={leading}
        title={title}
        caption={caption}
        trailing={<AppIcon name="open-in-new" size={18} color={colors.textSecondary} />}
      />
    </AppPressable>
  );
}
