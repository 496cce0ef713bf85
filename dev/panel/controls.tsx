// Controls for dev overlays, which render outside the app's providers.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

export function DevText({
  size = 14,
  children,
}: {
  size?: number;
  children: ReactNode;
}): ReactNode {
  return <Text style={[styles.text, { fontSize: size }]}>{children}</Text>;
}

export function DevButton({
  label,
  color = '#334155',
  onPress,
}: {
  label: string;
  color?: string;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: color }]}
    >
      <DevText>{label}</DevText>
    </Pressable>
  );
}

export function DevSwitch({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactNode {
  return (
    <View style={styles.row}>
      <DevText>{label}</DevText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { color: '#FFFFFF', fontFamily: 'Inter_600SemiBold' },
  button: {
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 28,
  },
});
