import { createContext, useContext } from 'react';

import type { Gateways } from '@/gateways';

export const GatewaysContext = createContext<Gateways | null>(null);

export function useGateways(): Gateways {
  const gateways = useContext(GatewaysContext);
  if (!gateways) throw new Error('useGateways requires a GatewaysContext provider');
  return gateways;
}
