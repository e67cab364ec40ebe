import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {refreshOrganization} from '../../organization/organization';
import {WebPageFailure} from './WebPageFailure';
import {WebPageSkeleton} from './WebPageSkeleton';

/** Fetches the organisation's settings, which hold the store's URL, with loading and error states. */
export function StoreUrlLoader() {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = isConnected && !hasFailed;

  useEffect(() => {
    if (isLoading) dispatch(refreshOrganization()).catch(() => setHasFailed(true));
  }, [dispatch, isLoading]);

  if (isLoading) return <WebPageSkeleton />;
  return <WebPageFailure subject="Store" onRetry={() => setHasFailed(false)} />;
}
