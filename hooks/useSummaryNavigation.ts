import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAppStore } from './useAppStore';

/** While a summary is pending in the foreground, goes to Sounds and then opens the summary above it. */
export function useSummaryNavigation(): void {
  const pathname = usePathname();
  const isForeground = useAppStore('app', (state) => state.isForeground);
  const isSummaryPending = useAppStore('playback', (state) => state.status === 'stopped');

  useEffect(() => {
    if (!isForeground || !isSummaryPending || pathname === '/summary') return;
    if (pathname === '/') router.navigate('/summary');
    else if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  }, [isForeground, isSummaryPending, pathname]);
}
