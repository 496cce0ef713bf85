import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { BulkProgress } from '@/services/messages/bulkQueries';
import { sendNextText } from '@/services/messages/bulkTexts';

import { useAction } from './useAction';

export interface BulkTextRunner {
  /** While true, the screen shows a countdown that ends in `sendNow`. */
  isCountingDown: boolean;
  isComposing: boolean;
  sendNow(): void;
  pause(): void;
}

/** Alternates between a countdown and the composer. An error or leaving the screen pauses it. */
export function useBulkTextRunner(bulkSend: BulkProgress, startsOnMount: boolean): BulkTextRunner {
  const isFocused = useIsFocused();
  const [isCountingDown, setIsCountingDown] = useState(startsOnMount);
  const sendNext = useAction(sendNextText, { onSuccess: () => setIsCountingDown(true) });
  const canContinue = isFocused && bulkSend.channel !== 'email' && bulkSend.counts.queued > 0;
  if (isCountingDown && !canContinue) setIsCountingDown(false);

  return {
    isCountingDown,
    isComposing: sendNext.isPending,
    sendNow() {
      setIsCountingDown(false);
      sendNext.run(bulkSend);
    },
    pause: () => setIsCountingDown(false),
  };
}
