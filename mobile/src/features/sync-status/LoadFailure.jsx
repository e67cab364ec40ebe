import {ApiError} from '../../api/ApiError';
import {QueryFailure} from './QueryFailure';

/** Fills a screen whose file failed to download. A download's `error` has no message for users. */
export function LoadFailure({subject, error, onRetry}) {
  const query = {error: new ApiError({status: error?.status}), refetch: onRetry};
  return <QueryFailure subject={subject} query={query} />;
}
