import { type CallRequest, placeCall } from '@/services/calls';
import { useCallStore } from '@/stores/call';

import { type ActionHandle, useAction } from './useAction';

/** Calls a contact. The outcome sheet opens when the user returns. */
export function usePlaceCall(): ActionHandle<CallRequest> {
  return useAction(async (session, request: CallRequest) => {
    useCallStore.setState({ isCallActive: true });
    try {
      await placeCall(session, session.gateways.dialer, request);
    } finally {
      useCallStore.setState({ isCallActive: false, isSheetDismissed: false });
    }
  });
}
