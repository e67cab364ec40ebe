import {ApiError, serializeError} from './ApiError';

const PAGE_SIZE = 500;

/** An RTK Query `queryFn` result with the items of every page of the list at `request.url`. */
export async function fetchAllPages(runRequest, request) {
  const items = [];
  let cursor;
  do {
    const params = {...request.params, limit: PAGE_SIZE, cursor};
    const {data, error} = await runRequest({...request, params});
    if (error) return {error};
    // A captive portal answers 200 with a page of its own.
    if (!Array.isArray(data?.items)) return {error: serializeError(new ApiError())};
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return {data: items};
}
