import { useEffect, useState } from 'react';

import type { ListeningHistory } from '@/domain/history';

import { useAppStore } from './useAppStore';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

const READ_TIMEOUT_MS = 10_000;

interface HistoryResult {
  /** Null while the first read is in progress, and after a failed one. */
  history: ListeningHistory | null;
  hasError: boolean;
}

const LOADING: HistoryResult = { history: null, hasError: false };
const FAILED: HistoryResult = { history: null, hasError: true };

/** Reads the log when the screen becomes visible, and after each write while it is. */
export function useListeningHistory(): HistoryResult & { retryRead: () => void } {
  const { readHistory, sessionRecorder, logError } = useServices();
  const isVisible = useIsScreenVisible();
  const revision = useAppStore('log', (state) => (isVisible ? state.revision : null));
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    if (revision === null) return;
    let isCurrent = true;
    const timeoutId = setTimeout(() => setResult(FAILED), READ_TIMEOUT_MS);
    const finishRead = (nextResult: HistoryResult): void => {
      clearTimeout(timeoutId);
      if (isCurrent) setResult(nextResult);
    };
    readHistory().then(
      (history) => finishRead({ history, hasError: false }),
      (error) => {
        logError(error);
        finishRead(FAILED);
      },
    );
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [readHistory, logError, revision, retryCount]);

  function retryRead(): void {
    void sessionRecorder.flushWrites();
    setResult(LOADING);
    setRetryCount(retryCount + 1);
  }

  return { ...result, retryRead };
}
