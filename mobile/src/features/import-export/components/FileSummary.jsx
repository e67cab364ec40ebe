import {MenuRow, RowGroup} from '../../../design-system';
import {FileSpreadsheetIcon} from '../../../design-system/icons';
import {formatCount, joinDetails} from '../../../utils/formatText';

export function FileSummary({file, preview: {rowCount, sheetName, headerRowNumber}}) {
  return (
    <RowGroup>
      <MenuRow
        icon={FileSpreadsheetIcon}
        tone="success"
        title={file.name}
        subtitle={joinDetails(
          formatCount(rowCount, 'row'),
          sheetName && `Sheet “${sheetName}”`,
          headerRowNumber ? `Headings in row ${headerRowNumber}` : 'No headings',
        )}
      />
    </RowGroup>
  );
}
