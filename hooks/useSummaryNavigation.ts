import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppStore } from './useAppStore';

/** Opens the summary above Sounds once for each ended session, as soon as the app is in the foreground. */
export function useSummaryNavigation(): void {
  const isForeground = useAppStore('app', (state) => state.isForeground);
  const sessionId = useAppStore('playback', (state) =>
    state.status === 'stopped' ? state.session.id : null,
  );
  const openedSessionId = useRef<string | null>(null);

  useEffect(() => {
    if (!isForeground || sessionId === null || sessionId === openedSessionId.current) return;
    openedSessionId.current = sessionId;
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
    router.push('/summary');
  }, [isForeground, sessionId]);
}
