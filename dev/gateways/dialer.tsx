import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { DialerGateway } from '@/gateways/dialer';

import { DevButton, DevText } from '../panel/controls';

const useActiveCall = create<{ call: { phone: string; endCall(): void } | null }>(() => ({
  call: null,
}));

export const fakeDialer: DialerGateway = {
  async placeCall(phone) {
    await new Promise<void>((endCall) => useActiveCall.setState({ call: { phone, endCall } }));
    useActiveCall.setState({ call: null });
  },
};

export function FakeCallScreen(): ReactNode {
  const { call } = useActiveCall();
  return (
    call && (
      <View style={styles.screen}>
        <View style={styles.callee}>
          <DevText>Simulated call</DevText>
          <DevText size={28}>{call.phone}</DevText>
        </View>
        <DevButton label="End call" color="#DC2626" onPress={call.endCall} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    paddingHorizontal: 48,
    paddingVertical: 96,
    backgroundColor: '#1C1C1E',
  },
  callee: { alignItems: 'center', gap: 8 },
});
