import {Row, Skeleton, SkeletonGroup, Stack} from '../../../design-system';

export function EnquiryDetailSkeleton() {
  return (
    <SkeletonGroup label="Loading the enquiry">
      <Row gap="md">
        <Skeleton width={60} height={60} radius="pill" />
        <Stack gap="sm" flex={1}>
          <Skeleton width="70%" height={24} />
          <Skeleton width="50%" />
        </Stack>
      </Row>
      <Skeleton height={48} radius="control" />
      <Skeleton height={88} radius="card" />
      <Skeleton height={220} radius="card" />
    </SkeletonGroup>
  );
}
