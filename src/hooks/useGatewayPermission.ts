import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionStatus } from '@/gateways/permissionGateway';

import { useAction } from './useAction';
import { useGateways } from './useGateways';

interface GatewayPermission {
  query: UseQueryResult<PermissionStatus>;
  /** Undefined until the first read. */
  status: PermissionStatus | undefined;
  requestPermission(): void;
}

export function useGatewayPermission(name: 'addressBook' | 'notifications'): GatewayPermission {
  const gateway = useGateways()[name];
  const query = useQuery({ queryKey: ['permission', name], queryFn: gateway.getPermission });
  const { refetch } = query;
  const request = useAction(gateway.requestPermission, { onSuccess: () => void refetch() });

  useEffect(() => gateway.subscribeToPermission(() => void refetch()), [gateway, refetch]);

  return { query, status: query.data, requestPermission: () => request.run() };
}
