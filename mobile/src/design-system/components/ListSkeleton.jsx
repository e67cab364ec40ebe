import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {Card} from './Card';
import {Skeleton} from './Skeleton';
import {SkeletonGroup} from './SkeletonGroup';

export function ListSkeleton({rowCount = 6, hasAvatar = true, label}) {
  return (
    <SkeletonGroup label={label}>
      {Array.from({length: rowCount}, (_row, index) => (
        <Card key={index}>
          <Row gap="md" align="flex-start">
            {hasAvatar ? <Skeleton width={44} height={44} radius="pill" /> : null}
            <Stack gap="sm" flex={1}>
              <Skeleton width="50%" height={16} />
              <Skeleton width="75%" height={12} />
              <Skeleton width={80} height={20} radius="pill" />
            </Stack>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
