import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { create } from 'zustand';

import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, Text, Touchable } from '../common';

const ACTION_WIDTH = 80;

export const MESSAGE_ACTIONS = [
  { name: 'text', labelKey: 'contacts.sms', icon: 'chatbubble', hue: 'cyan' },
  { name: 'email', labelKey: 'contactFields.email', icon: 'mail', hue: 'violet' },
] as const;

// At most one row is open.
const useOpenRowStore = create<{ contactId: string | null }>(() => ({ contactId: null }));

export function isRowSwiped(contactId: string): boolean {
  return useOpenRowStore.getState().contactId === contactId;
}

function closeSwipeActions(contactId: string): void {
  if (isRowSwiped(contactId)) useOpenRowStore.setState({ contactId: null });
}

export function openMessageScreen(contactId: string, actionName: string): void {
  closeSwipeActions(contactId);
  router.push(`/contacts/${contactId}/${actionName}`);
}

interface ContactSwipeActionsProps {
  contactId: string;
  isEnabled: boolean;
  children: ReactNode;
}

/** Reveals SMS and Email at the end of a row. */
export function ContactSwipeActions({
  contactId,
  isEnabled,
  children,
}: ContactSwipeActionsProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOpen = useOpenRowStore((state) => isEnabled && state.contactId === contactId);
  // This also closes a row that the list recycles for another contact.
  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      closeSwipeActions(contactId);
    };
  }, [isOpen, contactId]);

  function renderActions(): ReactNode {
    return <View style={styles.actions}>{isOpen && <ActionButtons contactId={contactId} />}</View>;
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={I18nManager.isRTL ? renderActions : undefined}
      renderRightActions={I18nManager.isRTL ? undefined : renderActions}
      onSwipeableOpenStartDrag={() => useOpenRowStore.setState({ contactId })}
      onSwipeableClose={() => closeSwipeActions(contactId)}
    >
      {children}
    </Swipeable>
  );
}

function ActionButtons({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  return MESSAGE_ACTIONS.map(({ name, labelKey, icon, hue }) => (
    <Touchable
      key={name}
      style={[styles.action, { backgroundColor: hues[hue].tint, borderColor: hues[hue].border }]}
      onPress={() => openMessageScreen(contactId, name)}
    >
      <Icon name={icon} color={hue} />
      <Text variant="caption" weight="semibold" color={hue} numberOfLines={1}>
        {t(labelKey)}
      </Text>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  actions: { width: ACTION_WIDTH * MESSAGE_ACTIONS.length, flexDirection: 'row' },
  action: {
    flex: 1,
    marginStart: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
