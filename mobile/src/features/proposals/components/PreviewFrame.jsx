import {Screen, Skeleton, SkeletonGroup, Stack} from '../../../design-system';

export function PreviewFrame({deal, ...screenProps}) {
  return (
    <Screen
      title="Proposal PDF"
      subtitle={deal.title}
      isScrollable={false}
      footerWidth="narrow"
      {...screenProps}
    />
  );
}

export function PreviewSkeleton() {
  return (
    <Stack padding="lg">
      <SkeletonGroup label="Preparing the PDF">
        <Skeleton height={110} radius="card" />
        <Skeleton width="60%" />
        <Skeleton />
        <Skeleton />
        <Skeleton width="80%" />
      </SkeletonGroup>
    </Stack>
  );
}
