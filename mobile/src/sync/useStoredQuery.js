import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {logError} from '../utils/logError';
import {selectStoredValue, updateStoredValue} from './storedValues';

/**
 * Keeps the last result of a `remoteApi` query hook on the device under `scope` and `name`, and
 * returns it until a newer one arrives, so the screen opens at once and offline.
 * Returns `{data, fetchedAt, error, isFetching, refetch}`; `data` is undefined before any result.
 */
export function useStoredQuery(queryResult, scope, name) {
  const {currentData, fulfilledTimeStamp, error, isFetching, refetch} = queryResult;
  const dispatch = useDispatch();
  const storedResult = useSelector(state => selectStoredValue(state, scope, name));
  const isNewer = currentData !== undefined && fulfilledTimeStamp !== storedResult?.fetchedAt;

  useEffect(() => {
    if (!isNewer) return;
    dispatch(
      updateStoredValue(scope, name, () => ({data: currentData, fetchedAt: fulfilledTimeStamp})),
    ).catch(storageError => logError(`store the result of ${name}`, storageError));
  }, [currentData, dispatch, fulfilledTimeStamp, isNewer, name, scope]);

  return {
    data: currentData ?? storedResult?.data,
    fetchedAt: currentData === undefined ? storedResult?.fetchedAt : fulfilledTimeStamp,
    error,
    isFetching,
    refetch,
  };
}
