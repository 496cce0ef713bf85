import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PERMISSIONS, setOffline, setPermissionDenied, useDeviceStore } from '../deviceStore';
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
      <DevButton label="Open mailbox" onPress={() => open(`${getUrl('standIns')}/mailbox`)} />
      <DevButton label="Hide panel" onPress={() => setIsOpen(false)} />
    </View>
  );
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
