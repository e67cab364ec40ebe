import {ListSkeleton} from '../../design-system';
import {QueryFailure} from './QueryFailure';

/** Stands in for `subject`, the content of `query`, until it has data: a skeleton or the failure. */
export function QueryPlaceholder({subject, query, skeleton = <ListSkeleton />}) {
  return query.error && !query.isFetching ? (
    <QueryFailure subject={subject} query={query} />
  ) : (
    skeleton
  );
}
