import {ENQUIRY_STATUSES} from '@sunward/domain';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectIsManager} from '../../sync/sessionSlice';
import {selectStoredValue} from '../../sync/storedValues';
import {useStoredQuery} from '../../sync/useStoredQuery';
import {enquiryQueueApi} from './api';

// A manager who has turned alerts off hears of a new enquiry in no other way.
const QUERY_OPTIONS = {pollingInterval: 60_000};
const UNAVAILABLE_STATUSES = [403, 404];

function getStoredPageName(status) {
  return `enquiryQueue.${status}`;
}

function selectStoredPage(state, enquiryId) {
  return ENQUIRY_STATUSES.map(status => selectStoredValue(state, 'user', getStoredPageName(status)))
    .filter(page => page?.data.some(enquiry => enquiry.id === enquiryId))
    .sort((left, right) => right.fetchedAt - left.fetchedAt)[0];
}

/** Returns the count of each status and `oldestOpenAt`, as a `useStoredQuery` result. */
export function useQueueSummary() {
  const queryResult = enquiryQueueApi.useGetQueueSummaryQuery(undefined, QUERY_OPTIONS);
  return useStoredQuery(queryResult, 'user', 'enquiryQueue.summary');
}

/** Returns the enquiries with `status` as a `useStoredQuery` result. It stores the first page. */
export function useEnquiryList(status) {
  const queryResult = enquiryQueueApi.useListEnquiriesInfiniteQuery(status, QUERY_OPTIONS);
  const {currentData, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage} = queryResult;
  const firstPageQuery = useStoredQuery(
    {...queryResult, currentData: currentData?.pages[0].items},
    'user',
    getStoredPageName(status),
  );
  const enquiries = useMemo(() => currentData?.pages.flatMap(page => page.items), [currentData]);

  function loadNextPage() {
    if (hasNextPage && !isFetching) fetchNextPage();
  }

  return {
    ...firstPageQuery,
    data: enquiries ?? firstPageQuery.data,
    isFetchingNextPage,
    loadNextPage,
  };
}

/** Returns one enquiry from the server or, until it arrives, from the stored lists. */
export function useEnquiry(enquiryId) {
  const isManager = useSelector(selectIsManager);
  const storedPage = useSelector(state => selectStoredPage(state, enquiryId));
  const {currentData, fulfilledTimeStamp, error, isFetching, refetch} =
    enquiryQueueApi.useGetEnquiryQuery(enquiryId, {skip: !isManager});

  return {
    data: currentData ?? storedPage?.data.find(enquiry => enquiry.id === enquiryId),
    fetchedAt: currentData ? fulfilledTimeStamp : storedPage?.fetchedAt,
    isAvailable: isManager && !UNAVAILABLE_STATUSES.includes(error?.status),
    error,
    isFetching,
    refetch,
  };
}
