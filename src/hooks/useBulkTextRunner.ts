import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { BulkProgress } from '@/services/messages/bulkQueries';
import { sendNextText } from '@/services/messages/bulkTexts';

import { useAction } from './useAction';

const COUNTDOWN_SECONDS = 3;

export interface BulkTextRunner {
  /** Null unless the countdown to the next composer is running. */
  remainingSeconds: number | null;
  isComposing: boolean;
  sendNow(): void;
  pause(): void;
}

/** Opens one composer after another. An error, or leaving the screen or the app, pauses it. */
export function useBulkTextRunner(bulkSend: BulkProgress, startsOnMount: boolean): BulkTextRunner {
  const [seconds, setSeconds] = useState(startsOnMount ? COUNTDOWN_SECONDS : null);
  const sendNext = useAction(sendNextText, { onSuccess: () => setSeconds(COUNTDOWN_SECONDS) });
  const hasQueuedTexts = bulkSend.channel !== 'email' && bulkSend.counts.queued > 0;
  const remainingSeconds = hasQueuedTexts ? seconds : null;
  const pause = useCallback(() => setSeconds(null), []);

  function sendNow(): void {
    pause();
    sendNext.run(bulkSend);
  }

  const handleTick = useEffectEvent((nextSeconds: number) =>
    nextSeconds > 0 ? setSeconds(nextSeconds) : sendNow(),
  );

  useEffect(() => {
    if (remainingSeconds === null) return;
    const timer = setTimeout(() => handleTick(remainingSeconds - 1), 1000);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') pause();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [remainingSeconds, pause]);

  useFocusEffect(useCallback(() => pause, [pause]));

  return { remainingSeconds, isComposing: sendNext.isPending, sendNow, pause };
}
