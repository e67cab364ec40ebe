import {useState} from 'react';
import {
  Button,
  Grid,
  List,
  ListSkeleton,
  Screen,
  SegmentedControl,
  Stack,
  Text,
} from '../../../design-system';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {useLeadImport} from '../api';
import {ImportBanner} from './ImportBanner';
import {ImportSummary} from './ImportSummary';
import {RejectedRowCard} from './RejectedRowCard';
import {SkippedDataBanner} from './SkippedDataBanner';

const TITLES_BY_STATUS = {
  running: 'Importing',
  completed: 'Import complete',
  failed: 'Import stopped',
};
const ROW_GROUPS = [
  {
    value: 'rowErrors',
    label: 'Failed rows',
    tone: 'error',
    advice: 'Fix these rows and import the file again. Nothing is added twice.',
  },
  {
    value: 'duplicateRows',
    label: 'Duplicate rows',
    tone: 'neutral',
    advice: 'These rows were skipped, and the existing leads are unchanged.',
  },
];

function ReportList({job}) {
  const [selectedValue, setSelectedValue] = useState(null);
  const groups = ROW_GROUPS.filter(({value}) => job[value].length > 0);
  const group = groups.find(({value}) => value === selectedValue) ?? groups[0];

  return (
    <List
      data={group ? job[group.value] : []}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({item}) => <RejectedRowCard row={item} tone={group.tone} />}
      header={
        <Stack>
          <ImportSummary job={job} />
          <SkippedDataBanner
            skippedColumns={job.skippedColumns}
            skippedSheets={job.skippedSheets}
          />
          {groups.length > 1 ? (
            <SegmentedControl options={groups} value={group.value} onChange={setSelectedValue} />
          ) : null}
          {groups.length === 1 ? <Text variant="heading">{group.label}</Text> : null}
          {group ? <Text variant="secondary">{group.advice}</Text> : null}
        </Stack>
      }
    />
  );
}

export function ImportReport({importId, onBack, onImportAgain}) {
  const query = useLeadImport(importId);
  const job = query.data;

  if (!job) {
    return (
      <Screen title="Import" width="narrow" onBack={onBack}>
        <QueryPlaceholder
          subject="this import"
          query={query}
          skeleton={<ListSkeleton rowCount={3} hasAvatar={false} />}
        />
      </Screen>
    );
  }

  const isRunning = job.status === 'running';
  return (
    <Screen
      title={TITLES_BY_STATUS[job.status]}
      subtitle={job.fileName}
      width="narrow"
      isScrollable={false}
      onBack={onBack}
      banner={
        isRunning ? (
          <ImportBanner error={query.error?.message} offlineMessage="The import carries on" />
        ) : null
      }
      footer={
        isRunning ? null : (
          <Grid>
            <Button variant="tonal" label="Import more" onPress={onImportAgain} />
            <Button label="Done" onPress={onBack} />
          </Grid>
        )
      }>
      <ReportList job={job} />
    </Screen>
  );
}
