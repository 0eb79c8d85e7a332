import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import type { EndReason } from '@/domain/session';
import { colors, fontFamilies } from '@/theme';

/** An inline span: render it inside `AppText`. A null `endReason` means that the session is playing. */
export function EndReasonText({ endReason }: { endReason: EndReason | null }): ReactNode {
  const { t } = useTranslation();
  if (endReason === null) {
    return (
      <Text style={{ fontFamily: fontFamilies.bold, color: colors.accentText }}>
        {t('history.playingNow')}
      </Text>
    );
  }
  return (
    <Text style={endReason === 'interrupted' && { fontFamily: fontFamilies.bold, color: colors.warning }}>
      {t(`endReasons.${endReason}`)}
    </Text>
  );
}
