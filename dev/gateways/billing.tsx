import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { AppError } from '@/domain/errors';
import type { BillingGateway, StorePurchase } from '@/gateways/billing';

import { useDeviceStore } from '../deviceStore';
import { DevButton, DevText } from '../panel/controls';
import { expirePurchase, postToStores } from '../stores';
import { getUrl } from '../urls';

const SEAT_PRICE_USD = 15;

interface StorePrompt {
  message: string;
  confirmLabel: string;
  resolve(isConfirmed: boolean): void;
}

const usePrompt = create<{ prompt: StorePrompt | null }>(() => ({ prompt: null }));

/** The simulated store account. It maps an organization id to the id of its active purchase. */
const useStoreAccount = create<Record<string, string | null>>()(
  persist(() => ({}), {
    name: 'callstride.dev.storeAccount',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const fakeBilling: BillingGateway = {
  store: 'play_store',
  async getSeats(productIds) {
    requireConnection();
    return productIds.map((productId) => ({ productId, displayPrice: formatPrice(productId) }));
  },
  async startSubscription({ productId, organizationId }) {
    requireConnection();
    if (!(await showPrompt(`${formatPrice(productId)} a month`, 'Confirm purchase'))) return null;
    const response = await postToStores(getUrl('standIns'), '/purchases', {
      store: fakeBilling.store,
      productId,
      accountId: organizationId,
      replacedId: useStoreAccount.getState()[organizationId],
    });
    const { id } = await response.json();
    useStoreAccount.setState({ [organizationId]: id });
    return buildPurchase(organizationId, id);
  },
  listPurchases: async () =>
    Object.entries(useStoreAccount.getState()).flatMap(([organizationId, purchaseId]) =>
      purchaseId ? [buildPurchase(organizationId, purchaseId)] : [],
    ),
  restorePurchases: async () => requireConnection(),
  async openSubscriptionSettings(productId) {
    if (!(await showPrompt(`${formatPrice(productId)} a month`, 'End subscription now'))) return;
    for (const { purchaseId } of await fakeBilling.listPurchases()) {
      await expirePurchase(getUrl('standIns'), purchaseId);
    }
    useStoreAccount.setState({}, true);
  },
};

export function FakeStoreSheet(): ReactNode {
  const { prompt } = usePrompt();
  return (
    prompt && (
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <DevText>Simulated store</DevText>
          <DevText size={22}>{prompt.message}</DevText>
          <DevButton
            label={prompt.confirmLabel}
            color="#047857"
            onPress={() => prompt.resolve(true)}
          />
          <DevButton label="Close store" onPress={() => prompt.resolve(false)} />
        </View>
      </View>
    )
  );
}

function requireConnection(): void {
  if (useDeviceStore.getState().isOffline) throw new AppError('store_failed', 'isOffline=true');
}

function formatPrice(productId: string): string {
  const seatCount = Number(/\d+$/.exec(productId));
  return `$${seatCount * SEAT_PRICE_USD - 1}.99`;
}

function buildPurchase(organizationId: string, purchaseId: string): StorePurchase {
  return { purchaseId, organizationId, finishPurchase: async () => undefined };
}

async function showPrompt(message: string, confirmLabel: string): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>((resolve) =>
    usePrompt.setState({ prompt: { message, confirmLabel, resolve } }),
  );
  usePrompt.setState({ prompt: null });
  return isConfirmed;
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: '#00000080',
  },
  sheet: { gap: 12, margin: 8, padding: 24, borderRadius: 24, backgroundColor: '#1C1C1E' },
});
