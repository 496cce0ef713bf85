import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { translateError } from '@/i18n/messages';
import type { Session } from '@/services/session';

import { showToast } from './toast';
import { SERVER_QUERY_KEY } from './useServerQuery';
import { useSession } from './useSession';

interface ActionOptions<Input, Result> {
  /** Shown as a toast, with a success haptic. */
  successMessage?: string;
  refetchesServerQueries?: boolean;
  onSuccess?(result: Result, input: Input): void;
  /** Replaces the error toast. */
  onError?(error: unknown): void;
}

export interface ActionHandle<Input> {
  /** Ignored while the previous run is pending, so a double tap acts once. */
  run(input: Input): void;
  isPending: boolean;
}

/** Binds a service function to the session, and reports its failure as a translated toast. */
export function useAction<Input = void, Result = unknown>(
  service: (session: Session, input: Input) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
): ActionHandle<Input> {
  const { t } = useTranslation();
  const session = useSession();
  const queryClient = useQueryClient();
  // A store update renders synchronously, so a form sees isPending before onSuccess navigates.
  const [pendingStore] = useState(() => createStore(() => false));
  const isPending = useStore(pendingStore);

  function handleSuccess(result: Result, input: Input): void {
    if (options.successMessage) {
      session.gateways.system.playSuccessHaptic();
      showToast('success', options.successMessage);
    }
    if (options.refetchesServerQueries) {
      void queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
    }
    options.onSuccess?.(result, input);
  }

  async function runService(input: Input): Promise<void> {
    if (pendingStore.getState()) return;
    pendingStore.setState(true);
    try {
      handleSuccess(await service(session, input), input);
    } catch (error) {
      if (options.onError) options.onError(error);
      else showToast('error', translateError(t, error));
    } finally {
      // expo-router dispatches a navigation in an effect, which must still see isPending.
      setTimeout(() => pendingStore.setState(false));
    }
  }

  return { run: (input) => void runService(input), isPending };
}
