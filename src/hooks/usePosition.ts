import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

import type { Position } from '@/domain/geo';
import { getCurrentPosition } from '@/services/location';

import { useGateways } from './useGateways';

export interface PositionQuery {
  /** The result of the latest completed request. */
  position: Position | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): void;
}

/** Requests the device's position on mount, and again when the app returns to the foreground. */
export function usePosition(): PositionQuery {
  const { location } = useGateways();
  const { data, error, isFetching, refetch } = useQuery({
    // A key for each caller prevents a screen from reusing another screen's older position.
    queryKey: ['position', useId()],
    queryFn: () => getCurrentPosition(location),
    gcTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (state) => {
      // Closing a system dialog also activates the app, so prompting here would loop.
      if (state === 'active' && (await location.isReady())) await refetch({ cancelRefetch: false });
    });
    return () => subscription.remove();
  }, [location, refetch]);

  return {
    position: error ? undefined : data,
    error: isFetching ? null : error,
    isFetching,
    refetch,
  };
}
