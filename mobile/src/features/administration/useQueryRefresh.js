import {useState} from 'react';

/** Returns the pull-to-refresh props of a `Screen` or `List` that shows the result of `query`. */
export function useQueryRefresh(query) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {isRefreshing, onRefresh: handleRefresh};
}
