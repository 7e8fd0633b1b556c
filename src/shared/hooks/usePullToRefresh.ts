import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Returns the props of a list or RefreshControl. The spinner shows only for the user's own pull. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    },
  };
}
