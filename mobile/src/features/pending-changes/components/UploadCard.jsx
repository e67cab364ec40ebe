import {getLeadName} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Button, Row} from '../../../design-system';
import {discardUpload, retryUpload} from '../../../sync/outboxRepairs';
import {PHOTO_ATTACHMENTS} from '../../../sync/photoAttachments';
import {useSaveAction} from '../../forms/useSaveAction';
import {selectLead} from '../../leads/leadSelectors';
import {ChangeCard} from './ChangeCard';
import {DiscardButton} from './DiscardButton';

export function UploadCard({upload}) {
  const saveAction = useSaveAction();
  const lead = useSelector(state => selectLead(state, upload.leadId));

  return (
    <ChangeCard
      item={upload}
      subject={lead ? getLeadName(lead) : null}
      label={PHOTO_ATTACHMENTS[upload.purpose].label}
      problem={upload.error?.message}>
      <Row wrap>
        <Button
          variant="tonal"
          size="small"
          label="Retry"
          onPress={() => saveAction(retryUpload(upload))}
        />
        <DiscardButton
          title="Discard this photo?"
          message="It has not been uploaded, so it will be gone for good."
          onDiscard={() => saveAction(discardUpload(upload))}
        />
      </Row>
    </ChangeCard>
  );
}
