import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentColumn } from '@/components/ui/ContentColumn';
import { useActivePlayback } from '@/hooks/useActivePlayback';
import { useMixTitle } from '@/hooks/useMixTitle';
import { formatTimerStatus } from '@/i18n/formatPlayback';
import { spacing } from '@/theme';

import { PlayerPill } from './PlayerPill';

/** Keeps Stop one tap away on History and Settings. Renders nothing outside a session. */
export function DockedPlayer(): ReactNode {
  const { t } = useTranslation();
  const playback = useActivePlayback();
  const mixTitle = useMixTitle();
  if (!playback) return null;
  return (
    <ContentColumn style={{ paddingVertical: spacing.sm }}>
      <PlayerPill title={mixTitle} caption={formatTimerStatus(t, playback)} />
    </ContentColumn>
  );
}
