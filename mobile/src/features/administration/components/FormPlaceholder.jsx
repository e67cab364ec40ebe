import {Screen, Skeleton, SkeletonGroup, Stack} from '../../../design-system';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';

const LABEL_WIDTHS = [60, 90, 70, 110];

/** The screen of a form whose `query` has no data yet. */
export function FormPlaceholder({title, query, onBack}) {
  const skeleton = (
    <SkeletonGroup label="Loading" gap="lg">
      {LABEL_WIDTHS.map(width => (
        <Stack key={width} gap="sm">
          <Skeleton width={width} height={14} />
          <Skeleton height={50} radius="control" />
        </Stack>
      ))}
    </SkeletonGroup>
  );

  return (
    <Screen title={title} width="narrow" onBack={onBack}>
      <QueryPlaceholder subject="this form" query={query} skeleton={skeleton} />
    </Screen>
  );
}
