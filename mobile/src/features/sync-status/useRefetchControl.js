import {useState} from 'react';

/** Returns the pull-to-refresh props of a `Screen` or `List` that shows the result of a query. */
export function useRefetchControl(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {isRefreshing, onRefresh: handleRefresh};
}
