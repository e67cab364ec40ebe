import {
  Grid,
  ListSkeleton,
  Skeleton,
  SkeletonGroup,
  Stack,
  useLayout,
} from '../../../design-system';

const LABEL = 'Loading deals';
const CARD_COUNTS_BY_COLUMN = [4, 3, 3, 2];

function renderColumn(cardCount, columnIndex) {
  return (
    <Stack key={columnIndex} gap="sm">
      <Skeleton width="50%" height={20} />
      {Array.from({length: cardCount}, (_card, index) => (
        <Skeleton key={index} height={104} radius="card" />
      ))}
    </Stack>
  );
}

export function PipelineSkeleton() {
  const {isTablet} = useLayout();
  if (!isTablet) return <ListSkeleton label={LABEL} hasAvatar={false} />;
  return (
    <SkeletonGroup label={LABEL}>
      <Grid columnCount={CARD_COUNTS_BY_COLUMN.length}>
        {CARD_COUNTS_BY_COLUMN.map(renderColumn)}
      </Grid>
    </SkeletonGroup>
  );
}
