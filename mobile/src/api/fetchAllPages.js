const PAGE_SIZE = 500;

/** An RTK Query `queryFn` result with the items of every page of the list at `request.url`. */
export async function fetchAllPages(runRequest, request) {
  const items = [];
  let cursor;
  do {
    const params = {...request.params, limit: PAGE_SIZE, cursor};
    const {data, error} = await runRequest({...request, params});
    if (error) return {error};
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return {data: items};
}
