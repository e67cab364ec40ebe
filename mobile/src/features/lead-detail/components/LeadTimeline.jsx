import {
  FileSpreadsheetIcon,
  InboxIcon,
  ReceiptIcon,
  ScanLineIcon,
  UserPlusIcon,
} from '../../../design-system/icons';
import {formatShortDateTime} from '../../../utils/formatDate';
import {ActivityTimeline} from '../../activities/components/ActivityTimeline';

const ORIGIN_BY_SOURCE = {
  manual: {icon: UserPlusIcon, title: 'Lead added', description: 'Entered manually'},
  card_scan: {icon: ScanLineIcon, title: 'Card scanned', description: 'From a business card'},
  enquiry: {icon: InboxIcon, title: 'Enquiry received', description: 'From the public catalog'},
  quote: {icon: ReceiptIcon, title: 'Quote requested', description: 'From the public catalog'},
  import: {icon: FileSpreadsheetIcon, title: 'Lead imported', description: 'From a spreadsheet'},
};

export function LeadTimeline({lead}) {
  const origin = {...ORIGIN_BY_SOURCE[lead.source], time: formatShortDateTime(lead.createdAt)};
  return <ActivityTimeline parentId={lead.id} origin={origin} />;
}
