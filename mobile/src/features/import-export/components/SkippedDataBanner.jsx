import {Banner} from '../../../design-system';
import {formatCount} from '../../../utils/formatText';

/** Names the columns and sheets that hold data and are not imported. */
export function SkippedDataBanner({skippedColumns, skippedSheets}) {
  return Object.entries({column: skippedColumns, sheet: skippedSheets})
    .filter(([, names]) => names.length > 0)
    .map(([kind, names]) => (
      <Banner
        key={kind}
        tone="warning"
        title={`${formatCount(names.length, kind)} skipped`}
        message={names.join(', ')}
      />
    ));
}
