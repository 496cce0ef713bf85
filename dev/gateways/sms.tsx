import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { ComposerResult, SmsGateway, TextDraft } from '@/gateways/sms';

import { DevButton, DevText } from '../panel/controls';

interface Composer extends TextDraft {
  close(result: ComposerResult): void;
}

const useComposer = create<{ composer: Composer | null }>(() => ({ composer: null }));

export const fakeSms: SmsGateway = {
  isAvailable: async () => true,

  async composeText(draft) {
    const result = await new Promise<ComposerResult>((close) =>
      useComposer.setState({ composer: { ...draft, close } }),
    );
    useComposer.setState({ composer: null });
    return result;
  },
};

export function FakeSmsComposer(): ReactNode {
  const { composer } = useComposer();
  return (
    composer && (
      <View role="dialog" aria-label="Simulated Messages" style={styles.screen}>
        <View style={styles.recipient}>
          <DevText>Simulated Messages</DevText>
          <DevText size={22}>{composer.phone}</DevText>
        </View>
        <View style={styles.bubble}>
          {composer.attachment && <DevText>{`Attached: ${composer.attachment.name}`}</DevText>}
          <DevText>{composer.body}</DevText>
        </View>
        <View style={styles.actions}>
          <DevButton label="Send as iOS" color="#15803D" onPress={() => composer.close('sent')} />
          <DevButton label="Return as Android" onPress={() => composer.close('handed_off')} />
          <DevButton label="Discard text" onPress={() => composer.close('canceled')} />
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    paddingHorizontal: 24,
    paddingVertical: 48,
    backgroundColor: '#1C1C1E',
  },
  recipient: { alignItems: 'center', gap: 8 },
  bubble: { flexShrink: 1, gap: 8, padding: 16, borderRadius: 20, backgroundColor: '#15803D' },
  actions: { gap: 8 },
});
