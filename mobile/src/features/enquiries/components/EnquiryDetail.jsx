import {Screen} from '../../../design-system';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {ContactTiles} from '../../contact/ContactTiles';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {StoredResultBanner} from '../../sync-status/StoredResultBanner';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {useEnquiry} from '../queueQueries';
import {ConvertedLeadCard} from './ConvertedLeadCard';
import {EnquiryActions} from './EnquiryActions';
import {EnquiryDetailSkeleton} from './EnquiryDetailSkeleton';
import {EnquiryFields} from './EnquiryFields';
import {EnquiryHeading} from './EnquiryHeading';
import {ExistingLeadBanner} from './ExistingLeadBanner';

/** An enquiry's page. Without `onBack` it is the detail pane beside a tablet's list. */
export function EnquiryDetail({enquiryId, onBack}) {
  const now = useCurrentTime();
  const enquiryQuery = useEnquiry(enquiryId);
  const refreshProps = useQueryRefresh(enquiryQuery.refetch);
  const {data: enquiry, isAvailable} = enquiryQuery;

  if (!isAvailable) return <RecordNotAvailable onBack={onBack} />;
  if (!enquiry) {
    return (
      <Screen width="narrow" onBack={onBack}>
        <QueryPlaceholder
          subject="this enquiry"
          query={enquiryQuery}
          skeleton={<EnquiryDetailSkeleton />}
        />
      </Screen>
    );
  }

  const isConverted = enquiry.status === 'converted';
  return (
    <Screen
      width="narrow"
      onBack={onBack}
      banner={onBack ? <StoredResultBanner query={enquiryQuery} /> : null}
      footer={isConverted ? null : <EnquiryActions enquiry={enquiry} />}
      {...refreshProps}>
      <EnquiryHeading enquiry={enquiry} now={now} />
      <ExistingLeadBanner enquiry={enquiry} />
      <ContactTiles phone={enquiry.phone} email={enquiry.email} />
      {isConverted ? <ConvertedLeadCard leadId={enquiry.leadId} /> : null}
      <EnquiryFields enquiry={enquiry} now={now} />
    </Screen>
  );
}
