import {QueryFailure} from './QueryFailure';

/** Fills a screen whose file failed to download. A download's `error` has no message for users. */
export function LoadFailure({subject, error, onRetry}) {
  const query = {error: {status: error?.status ?? null}, refetch: onRetry};
  return <QueryFailure subject={subject} query={query} />;
}
