import {Banner, Grid, Section, SelectField, useLayout} from '../../../design-system';
import {UserIcon} from '../../../design-system/icons';
import {useOwnerOptions} from '../../team/useOwnerOptions';
import {PreviewLeadCard} from './PreviewLeadCard';
import {RejectedRowCard} from './RejectedRowCard';
import {SkippedDataBanner} from './SkippedDataBanner';

export function ReviewStep({wizard: {preview, ownerId, setOwnerId, upload}}) {
  const {isTablet} = useLayout();
  const ownerOptions = useOwnerOptions();
  const {rows, rowCount, readingRules, skippedColumns, skippedSheets} = preview;

  return (
    <>
      <SelectField
        label="Owner"
        hint="Every new lead in this file goes to this person"
        icon={UserIcon}
        options={ownerOptions}
        value={ownerId}
        isDisabled={upload.isUploading}
        onChange={setOwnerId}
      />
      {readingRules.map(({header, rule}) => (
        <Banner key={`${header} ${rule}`} tone="info" title={header} message={rule} />
      ))}
      <SkippedDataBanner skippedColumns={skippedColumns} skippedSheets={skippedSheets} />
      <Section title={rows.length < rowCount ? `The first ${rows.length} rows` : 'Preview'}>
        <Grid columnCount={isTablet ? 2 : 1} gap="sm">
          {rows.map(row =>
            row.lead ? (
              <PreviewLeadCard key={row.rowNumber} row={row} />
            ) : (
              <RejectedRowCard key={row.rowNumber} row={row} tone="error" />
            ),
          )}
        </Grid>
      </Section>
    </>
  );
}
