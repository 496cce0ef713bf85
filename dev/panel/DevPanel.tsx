import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getAccount } from '@/services/account';
import { useSessionStore } from '@/stores/session';

import { PERMISSIONS, setOffline, setPermissionDenied, useDeviceStore } from '../deviceStore';
import { fakePush } from '../FakePushGateway';
import { endTrial } from '../stores';
import { getUrl } from '../urls';
import { DevButton, DevSwitch, DevText } from './controls';

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { isOffline, deniedPermissions } = useDeviceStore();
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <DevText size={17}>Dev panel</DevText>
      <DevSwitch label="Airplane mode" value={isOffline} onChange={setOffline} />
      {PERMISSIONS.map((permission) => (
        <DevSwitch
          key={permission}
          label={`Deny ${permission}`}
          value={deniedPermissions[permission] === true}
          onChange={(isDenied) => setPermissionDenied(permission, isDenied)}
        />
      ))}
      <DevButton
        label="Push: new leads"
        onPress={() => fakePush.emitMessage({ kind: 'leads_assigned', recordCount: 12 })}
      />
      <DevButton
        label="Push: invoice paid"
        onPress={() => fakePush.emitMessage({ kind: 'invoice_paid' })}
      />
      <DevButton label="End trial" onPress={endCurrentTrial} />
      <DevButton label="Open mailbox" onPress={() => open(`${getUrl('standIns')}/mailbox`)} />
      <DevButton label="Hide panel" onPress={() => setIsOpen(false)} />
    </View>
  );
}

async function endCurrentTrial(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const { organization } = await getAccount(session.database.db, session.memberId);
  await endTrial(getUrl('standIns'), organization.id);
  session.requestSync();
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 10,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#64748B66',
  },
  panel: {
    position: 'absolute',
    right: 8,
    top: 72,
    width: 248,
    gap: 8,
    padding: 16,
    borderRadius: 16,
    backgroundColor: '#0F172A',
  },
});
