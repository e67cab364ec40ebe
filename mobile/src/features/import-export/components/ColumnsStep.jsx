import {IMPORT_FIELD_LABELS} from '@sunward/domain';
import {useState} from 'react';
import {
  Badge,
  Grid,
  OptionPickerSheet,
  Row,
  Section,
  Stack,
  Text,
  useLayout,
} from '../../../design-system';
import {ChevronDownIcon} from '../../../design-system/icons';
import {formatCount} from '../../../utils/formatText';
import {toOptions} from '../../forms/toOptions';
import {FileSummary} from './FileSummary';
import {GridCard} from './GridCard';

const SKIPPED = 'skipped';
const FIELD_OPTIONS = [
  {value: SKIPPED, label: 'Skip this column'},
  ...toOptions(IMPORT_FIELD_LABELS),
];

function ColumnCard({column, field, onPress}) {
  const fieldLabel = IMPORT_FIELD_LABELS[field] ?? 'Skipped';
  return (
    <GridCard aria-label={`${column.header}, ${fieldLabel}`} onPress={onPress}>
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Text variant="bodyBold">{column.header}</Text>
          <Badge
            label={fieldLabel}
            tone={field ? 'primary' : 'warning'}
            trailingIcon={ChevronDownIcon}
          />
        </Row>
        <Text variant="secondary" numberOfLines={1}>
          {column.sampleValues.join(' · ')}
        </Text>
      </Stack>
    </GridCard>
  );
}

export function ColumnsStep({wizard: {file, preview, columnMapping, mapColumn, upload}}) {
  const {isTablet} = useLayout();
  const [selectedColumn, setSelectedColumn] = useState(preview.columns[0]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const filledColumns = preview.columns.filter(column => column.valueCount > 0);
  const emptyCount = preview.columns.length - filledColumns.length;
  const mappedCount = columnMapping.filter(Boolean).length;

  function openPicker(column) {
    if (upload.isUploading) return;
    setSelectedColumn(column);
    setIsPickerOpen(true);
  }

  return (
    <>
      <FileSummary file={file} preview={preview} />
      <Section title={`${mappedCount} of ${formatCount(filledColumns.length, 'column')} matched`}>
        <Grid columnCount={isTablet ? 2 : 1} gap="sm">
          {filledColumns.map(column => (
            <ColumnCard
              key={column.index}
              column={column}
              field={columnMapping[column.index]}
              onPress={() => openPicker(column)}
            />
          ))}
        </Grid>
      </Section>
      <Text variant="secondary">
        Tap a column to change it. To keep a column that has no field, match it to Notes.
        {emptyCount > 0
          ? ` ${formatCount(emptyCount, 'empty column is', 'empty columns are')} left out.`
          : null}
      </Text>
      <OptionPickerSheet
        isOpen={isPickerOpen}
        title={selectedColumn.header}
        subtitle="Import this column as"
        options={FIELD_OPTIONS}
        value={columnMapping[selectedColumn.index] ?? SKIPPED}
        onSelect={value => mapColumn(selectedColumn.index, value === SKIPPED ? null : value)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
