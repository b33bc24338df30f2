import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppContext } from '@/context/AppContextProvider';
import { selectFuelStationCache } from '@/database/fuelStationCache';
import { isCacheExpired } from '@/domain/fuel/cacheExpiry';
import type { FuelStationCache } from '@/domain/fuel/fuelStation';
import { refreshFuelPrices } from '@/operations/fuel/refreshFuelPrices';
import { useCurrentTime } from '../useCurrentTime';

export interface FuelPrices extends FuelStationCache {
  /** True when the latest request of this launch returned these prices, under 30 minutes ago. */
  isLive: boolean;
}

export interface FuelPricesQuery {
  /** Null until the province has been fetched once. */
  prices: FuelPrices | null;
  isFetching: boolean;
  hasRequestFailed: boolean;
  /** Fetches even when the cache is valid. Never rejects. */
  refreshPrices: () => Promise<unknown>;
}

/** Returns the cache at once, and fetches when it has expired on focus or on return to the app. */
export function useFuelPrices(provinceId: string): FuelPricesQuery {
  const context = useAppContext();
  const currentTime = useCurrentTime();
  const {
    data: cache,
    isError,
    isFetched,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['fuelPrices', provinceId],
    queryFn: () => refreshFuelPrices(context, provinceId),
    initialData: () => selectFuelStationCache(context.database, provinceId),
    enabled: false,
    structuralSharing: false,
  });
  const fetchedAt = cache?.fetchedAt;
  const refreshPrices = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);

  useFocusEffect(
    useCallback(() => {
      function refreshExpiredPrices(): void {
        if (fetchedAt === undefined || isCacheExpired(fetchedAt, context.clock.getTime())) {
          void refreshPrices();
        }
      }
      refreshExpiredPrices();
      return context.systemEvents.subscribeToForeground(refreshExpiredPrices);
    }, [context, fetchedAt, refreshPrices]),
  );

  const isCacheValid = fetchedAt !== undefined && !isCacheExpired(fetchedAt, currentTime);
  return {
    prices: cache ? { ...cache, isLive: isFetched && !isError && isCacheValid } : null,
    isFetching,
    hasRequestFailed: isError,
    refreshPrices,
  };
}
