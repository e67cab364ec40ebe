import {calculateProposalTotals} from '@sunward/domain';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Button, showToast} from '../../../design-system';
import {ShareIcon} from '../../../design-system/icons';
import {logActivity} from '../../activities/activityChanges';
import {useSaveAction} from '../../forms/useSaveAction';
import {loadMediaFile} from '../../media/mediaRequests';
import {useMediaFile} from '../../media/useMediaFile';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {PdfViewer} from '../../resources/components/PdfViewer';
import {LoadFailure} from '../../sync-status/LoadFailure';
import {PreviewFrame, PreviewSkeleton} from './PreviewFrame';

/** Downloads the PDF of a synced `proposal` as `fileName`, shows it, and shares it. */
export function ProposalDocument({deal, proposal, fileName, onBack}) {
  const dispatch = useDispatch();
  const saveAction = useSaveAction();
  const {share} = useAdapters();
  const {formatMoney} = useRegionalSettings();
  const [isSharing, setIsSharing] = useState(false);
  const path = `/deals/${deal.id}/proposal/pdf`;
  const {uri, error, retry} = useMediaFile(path, {fileName});

  function replaceFile() {
    return dispatch(loadMediaFile(path, {fileName, shouldReplace: true})).catch(() =>
      showToast({message: 'Could not download the proposal again', tone: 'error'}),
    );
  }

  function logShare() {
    const {total} = calculateProposalTotals(proposal);
    const text = `Shared a proposal for ${formatMoney(total, deal.currency)}`;
    const parent = {type: 'deal', id: deal.id, leadId: deal.leadId};
    return saveAction(logActivity(parent, {type: 'note', text}), 'Added to the timeline');
  }

  async function handleShare() {
    setIsSharing(true);
    try {
      if (await share.shareFile({uri, type: 'application/pdf', title: deal.title}))
        await logShare();
    } catch {
      showToast({message: 'Could not share the proposal', tone: 'error'});
    }
    setIsSharing(false);
  }

  const footer = uri ? (
    <Button icon={ShareIcon} label="Share PDF" isLoading={isSharing} onPress={handleShare} />
  ) : null;

  return (
    <PreviewFrame deal={deal} footer={footer} onBack={onBack}>
      {uri ? <PdfViewer uri={uri} onRetry={replaceFile} /> : null}
      {!uri && error ? <LoadFailure subject="the PDF" onRetry={retry} /> : null}
      {!uri && !error ? <PreviewSkeleton /> : null}
    </PreviewFrame>
  );
}
