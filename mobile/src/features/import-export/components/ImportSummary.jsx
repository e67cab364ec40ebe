import {useSelector} from 'react-redux';
import {
  Banner,
  Card,
  DetailRow,
  HeroCard,
  ProgressBar,
  RowGroup,
  Stack,
  Text,
} from '../../../design-system';
import {formatCount} from '../../../utils/formatText';
import {selectUserName} from '../../team/teamSelectors';

const formatNumber = count => count.toLocaleString('en');

/** Shows the progress or the result of `job`, and its counts. */
export function ImportSummary({job}) {
  const {status, rowCount, createdCount, duplicateCount, failedCount} = job;
  const ownerName = useSelector(state => selectUserName(state, job.ownerId));
  const processedCount = createdCount + duplicateCount + failedCount;
  const progressText = `${formatNumber(processedCount)} of ${formatCount(rowCount, 'row')}`;

  return (
    <>
      {status === 'running' ? (
        <Card padding="large">
          <Text variant="figure">{progressText}</Text>
          <ProgressBar label="Import" progress={processedCount / rowCount} height={10} />
          <Text variant="secondary">You can leave this screen. The import carries on.</Text>
        </Card>
      ) : null}
      {status === 'completed' ? (
        <HeroCard sunPosition="center">
          <Stack gap="xxs">
            <Text variant="titleSmall" color="onHero">
              {createdCount > 0 ? `${formatCount(createdCount, 'lead')} created` : 'No new leads'}
            </Text>
            <Text variant="secondary" color="onHeroSecondary">
              {`From ${formatCount(rowCount, 'row')}, for ${ownerName}`}
            </Text>
          </Stack>
        </HeroCard>
      ) : null}
      {status === 'failed' ? (
        <Banner tone="error" title={`Stopped after ${progressText}`} message={job.failureMessage} />
      ) : null}
      <RowGroup>
        <DetailRow label="Created" value={formatNumber(createdCount)} />
        <DetailRow label="Duplicates" value={formatNumber(duplicateCount)} />
        <DetailRow label="Failed" value={formatNumber(failedCount)} />
      </RowGroup>
    </>
  );
}
