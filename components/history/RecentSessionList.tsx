import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SoundBadge } from '@/components/ui/SoundBadge';
import type { RecentSession } from '@/domain/history';
import { isActive } from '@/domain/playback';
import { sortForTitle } from '@/domain/sound';
import { useAppStore } from '@/hooks/useAppStore';
import { useDateLocale } from '@/hooks/useDateLocale';
import { formatDay, formatTimeOfDay } from '@/i18n/formatDate';
import { formatDuration } from '@/i18n/formatDuration';
import { formatMixTitle } from '@/i18n/formatPlayback';

import { EndReasonText } from './EndReasonText';

interface Props {
  sessions: RecentSession[];
  now: number;
}

export function RecentSessionList({ sessions, now }: Props): ReactNode {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  // Any other open session has ended, and its final write has failed.
  const activeSessionId = useAppStore('playback', (state) => (isActive(state) ? state.session.id : null));
  return (
    <ListGroup>
      {sessions.map(({ id, soundIds, startedAt, totalSeconds, endReason }) => (
        <View key={id} accessible testID="recent-session">
          <ListRow
            leading={<SoundBadge soundId={sortForTitle(soundIds)[0]} />}
            title={formatMixTitle(t, soundIds)}
            value={formatDuration(t, totalSeconds)}
            caption={
              <>
                {formatDay(dateLocale, startedAt, now)}, {formatTimeOfDay(dateLocale, startedAt)} ·{' '}
                <EndReasonText endReason={id === activeSessionId ? null : (endReason ?? 'interrupted')} />
              </>
            }
          />
        </View>
      ))}
    </ListGroup>
  );
}
