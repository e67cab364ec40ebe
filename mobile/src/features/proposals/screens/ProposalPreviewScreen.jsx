import {format, max, parseISO} from 'date-fns';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../design-system';
import {CircleAlertIcon, FileTextIcon, WifiOffIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsOffline} from '../../../sync/connectionSlice';
import {selectSyncState} from '../../../sync/outboxSelectors';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {selectProposal} from '../../../sync/proposalRecords';
import {selectRecord} from '../../../sync/recordSelectors';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {PreviewFrame, PreviewSkeleton} from '../components/PreviewFrame';
import {PreviewWarning} from '../components/PreviewWarning';
import {ProposalDocument} from '../components/ProposalDocument';

const PRINTED_RECORD_TYPES = ['proposals', 'deals', 'leads'];

/** The server renders the PDF from its own records, so it would leave out an unsent change. */
function selectHasUnsentContent(state, deal) {
  return selectOutboxEntries(state).some(
    ({recordType, recordId}) =>
      PRINTED_RECORD_TYPES.includes(recordType) && [deal.id, deal.leadId].includes(recordId),
  );
}

/** The name is the cache key of the download, so an outdated copy is never shown offline. */
function buildFileName(deal, records) {
  const changedAt = max(records.filter(Boolean).map(({updatedAt}) => parseISO(updatedAt)));
  return `Proposal-${deal.id.slice(0, 8)}-${format(changedAt, 'yyyyMMdd-HHmmssSSS')}.pdf`;
}

function PreviewNotice({deal, onBack, ...emptyStateProps}) {
  return (
    <PreviewFrame deal={deal} isScrollable onBack={onBack}>
      <EmptyState {...emptyStateProps} />
    </PreviewFrame>
  );
}

function UnsentNotice({deal, onReview, onBack}) {
  const isOffline = useSelector(selectIsOffline);
  const syncState = useSelector(state => selectSyncState(state, deal.leadId));

  if (syncState === 'conflict' || syncState === 'failed') {
    return (
      <PreviewNotice
        deal={deal}
        onBack={onBack}
        icon={CircleAlertIcon}
        tone="warning"
        title="A change needs your attention"
        message="Sort it out first, so that the PDF shows the right details."
        actionLabel="Review changes"
        onAction={onReview}
      />
    );
  }
  if (!isOffline) {
    return (
      <PreviewFrame deal={deal} onBack={onBack}>
        <PreviewSkeleton />
      </PreviewFrame>
    );
  }
  return (
    <PreviewNotice
      deal={deal}
      onBack={onBack}
      icon={WifiOffIcon}
      tone="warning"
      title="The PDF needs a connection"
      message="Your proposal is saved on this device. The PDF appears once you are online."
    />
  );
}

function ProposalPreview({deal, navigation}) {
  const proposal = useSelector(state => selectProposal(state, deal.id));
  const lead = useSelector(state => selectRecord(state, 'leads', deal.leadId));
  const hasUnsentContent = useSelector(state => selectHasUnsentContent(state, deal));
  const frameProps = {deal, onBack: navigation.goBack};

  if (hasUnsentContent) {
    return (
      <UnsentNotice {...frameProps} onReview={() => navigation.navigate(ROUTES.pendingChanges)} />
    );
  }
  if (proposal.lines.length === 0) {
    return (
      <PreviewNotice
        {...frameProps}
        icon={FileTextIcon}
        title="No items yet"
        message="The PDF appears once the proposal has an item."
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    );
  }
  const fileName = buildFileName(deal, [proposal, deal, lead]);
  return (
    <ProposalDocument
      key={fileName}
      {...frameProps}
      proposal={proposal}
      fileName={fileName}
      banner={<PreviewWarning deal={deal} lead={lead} proposal={proposal} />}
    />
  );
}

export function ProposalPreviewScreen({navigation, route}) {
  const deal = useSelector(state => selectRecord(state, 'deals', route.params.dealId));

  if (!deal) return <RecordNotAvailable onBack={navigation.goBack} />;
  return <ProposalPreview deal={deal} navigation={navigation} />;
}
