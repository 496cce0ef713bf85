import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Gateways } from '@/gateways';
import { showToast } from '@/hooks/toast';
import { requestSignInCode } from '@/services/session';
import { signIn, useSessionStore } from '@/stores/session';

import { fetchSignInCode } from '../mailbox';
import { TEST_LOGINS } from '../testLogins';
import { getUrl } from '../urls';
import { DevButton, DevText } from './controls';

/** Runs the ordinary code flow, reading the code from the dev mailbox. */
async function signInWithMailbox(gateways: Gateways, email: string): Promise<void> {
  try {
    await requestSignInCode(gateways, { email });
    await signIn(gateways, { email, code: await fetchSignInCode(getUrl('standIns'), email) });
  } catch (error) {
    showToast('error', String(error));
  }
}

export function TestLogins({ gateways }: { gateways: Gateways }): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  if (isSignedIn) return null;
  return (
    <View style={styles.bar}>
      <DevText size={12}>Test logins</DevText>
      <View style={styles.buttons}>
        {Object.values(TEST_LOGINS).map(({ label, email }) => (
          <DevButton key={email} label={label} onPress={() => signInWithMailbox(gateways, email)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', gap: 6, padding: 8, backgroundColor: '#0F172A' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: 6,
  },
});
