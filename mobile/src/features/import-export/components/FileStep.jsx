import {MAX_IMPORT_MEGABYTE_COUNT, MAX_IMPORT_ROW_COUNT} from '@sunward/domain';
import {Card, EmptyState, MenuRow, RowGroup} from '../../../design-system';
import {
  CopyIcon,
  FileSpreadsheetIcon,
  ListChecksIcon,
  UserIcon,
} from '../../../design-system/icons';
import {formatCount} from '../../../utils/formatText';

const TIPS = [
  {
    icon: UserIcon,
    title: 'One lead in each row',
    subtitle: 'Each needs a name, and a phone or an email',
  },
  {
    icon: ListChecksIcon,
    tone: 'info',
    title: 'Any column order',
    subtitle: 'You check the columns before anything is added',
  },
  {
    icon: CopyIcon,
    tone: 'success',
    title: 'No duplicates',
    subtitle: 'A phone or email that your team already has is skipped',
  },
];

export function FileStep({wizard: {file}}) {
  return (
    <>
      <Card>
        <EmptyState
          isCompact
          icon={FileSpreadsheetIcon}
          title={file?.name ?? 'A CSV or Excel file'}
          message={`.csv or .xlsx, up to ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')} and ${MAX_IMPORT_MEGABYTE_COUNT} MB`}
        />
      </Card>
      <RowGroup>
        {TIPS.map(tip => (
          <MenuRow key={tip.title} {...tip} />
        ))}
      </RowGroup>
    </>
  );
}
