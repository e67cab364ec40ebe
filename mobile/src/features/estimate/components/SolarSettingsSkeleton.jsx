import {Card, Skeleton, SkeletonGroup, Stack} from '../../../design-system';
import {FigureGrid} from './FigureGrid';

const FIELD_COUNT = 4;

function renderField(_field, index) {
  return (
    <Stack key={index} gap="sm">
      <Skeleton width={88} />
      <Skeleton height={48} radius="control" />
    </Stack>
  );
}

export function SolarSettingsSkeleton() {
  return (
    <SkeletonGroup label="Loading the settings">
      <Card>
        <Skeleton width={88} height={20} />
        <Skeleton width="80%" />
        <FigureGrid>{Array.from({length: FIELD_COUNT}, renderField)}</FigureGrid>
      </Card>
      <Skeleton width={88} height={20} />
      <Skeleton height={190} radius="card" />
    </SkeletonGroup>
  );
}
