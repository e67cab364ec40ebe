import {getLeadName} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Button, Row} from '../../../design-system';
import {discardUpload, retryUpload} from '../../../sync/outboxRepairs';
import {PHOTO_ATTACHMENTS} from '../../../sync/photoAttachments';
import {useSaveAction} from '../../forms/useSaveAction';
import {selectLead} from '../../leads/leadSelectors';
import {PhotoPreview} from '../../media/PhotoPreview';
import {ChangeCard} from './ChangeCard';
import {DiscardButton} from './DiscardButton';

export function UploadCard({upload}) {
  const {files} = useAdapters();
  const saveAction = useSaveAction();
  const lead = useSelector(state => selectLead(state, upload.leadId));
  const {label} = PHOTO_ATTACHMENTS[upload.purpose];

  return (
    <ChangeCard
      item={upload}
      subject={lead ? getLeadName(lead) : null}
      label={label}
      problem={upload.error?.message}>
      <PhotoPreview uri={files.getPhotoUri(upload.fileName)} label={label} style={styles.photo} />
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

const styles = StyleSheet.create({photo: {width: '100%', aspectRatio: 2}});
