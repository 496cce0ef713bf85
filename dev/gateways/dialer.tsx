import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { DialerGateway, HandOffResult } from '@/gateways/dialer';

import { DevButton, DevText } from '../panel/controls';

interface ActiveCall {
  phone: string;
  resolve(result: HandOffResult): void;
}

const useActiveCall = create<{ call: ActiveCall | null }>(() => ({ call: null }));

export const fakeDialer: DialerGateway = {
  placeCall: (phone) =>
    new Promise((resolve) => useActiveCall.setState({ call: { phone, resolve } })),
};

function endCall(result: HandOffResult): void {
  useActiveCall.getState().call?.resolve(result);
  useActiveCall.setState({ call: null });
}

export function FakeCallScreen(): ReactNode {
  const { call } = useActiveCall();
  return (
    call && (
      <View style={styles.screen}>
        <View style={styles.callee}>
          <DevText>Simulated call</DevText>
          <DevText size={28}>{call.phone}</DevText>
        </View>
        <DevButton label="Decline the call prompt" onPress={() => endCall('canceled')} />
        <DevButton label="End call" color="#DC2626" onPress={() => endCall('returned')} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    gap: 12,
    paddingHorizontal: 48,
    paddingVertical: 96,
    backgroundColor: '#1C1C1E',
  },
  callee: { flex: 1, alignItems: 'center', gap: 8 },
});
