import {calculateProposalTotals} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Button, showToast} from '../../../design-system';
import {ShareIcon} from '../../../design-system/icons';
import {selectIsOffline} from '../../../sync/connectionSlice';
import {logError} from '../../../utils/logError';
import {logActivity} from '../../activities/activityChanges';
import {useSaveAction} from '../../forms/useSaveAction';
import {useMediaFile} from '../../media/useMediaFile';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {PdfViewer} from '../../resources/components/PdfViewer';
import {LoadFailure} from '../../sync-status/LoadFailure';
import {PreviewFrame, PreviewSkeleton} from './PreviewFrame';

const MAX_TITLE_LENGTH = 50;

/** The file name that the recipient sees, in place of the download's cache key. */
function buildSharedFileName(deal) {
  return `Proposal - ${[...deal.title].slice(0, MAX_TITLE_LENGTH).join('')}.pdf`;
}

/** Downloads the PDF of a synced `proposal` as `fileName`, shows it, and shares it. */
export function ProposalDocument({deal, proposal, fileName, banner, onBack}) {
  const saveAction = useSaveAction();
  const {files, share} = useAdapters();
  const {formatMoney} = useRegionalSettings();
  const [isSharing, setIsSharing] = useState(false);
  const path = `/deals/${deal.id}/proposal/pdf`;
  const isOffline = useSelector(selectIsOffline);
  // The PDF also prints the organisation and the owner, whose changes `fileName` does not reflect.
  const {uri, error, retry} = useMediaFile(path, {fileName, shouldReplace: !isOffline});

  function logShare() {
    const {total} = calculateProposalTotals(proposal);
    const text = `Shared a proposal for ${formatMoney(total, deal.currency)}`;
    const parent = {type: 'deal', id: deal.id, leadId: deal.leadId};
    return saveAction(logActivity(parent, {type: 'note', text}), 'Added to the timeline');
  }

  async function handleShare() {
    setIsSharing(true);
    try {
      const copyUri = await files.copyToDownloads({
        uri,
        area: 'private',
        fileName: buildSharedFileName(deal),
      });
      const isShared = await share.shareFile({
        uri: copyUri,
        type: 'application/pdf',
        title: deal.title,
      });
      if (isShared) await logShare();
    } catch (shareError) {
      logError('share a proposal', shareError);
      showToast({message: 'Could not share the proposal', tone: 'error'});
    }
    setIsSharing(false);
  }

  const footer = uri ? (
    <Button icon={ShareIcon} label="Share PDF" isLoading={isSharing} onPress={handleShare} />
  ) : null;

  return (
    <PreviewFrame deal={deal} banner={banner} footer={footer} onBack={onBack}>
      {uri ? <PdfViewer uri={uri} onRetry={retry} /> : null}
      {!uri && error ? <LoadFailure subject="the PDF" error={error} onRetry={retry} /> : null}
      {!uri && !error ? <PreviewSkeleton /> : null}
    </PreviewFrame>
  );
}
