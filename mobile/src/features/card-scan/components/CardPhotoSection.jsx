import {useSelector} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Banner, Section} from '../../../design-system';
import {retryUpload} from '../../../sync/outboxRepairs';
import {selectUploads} from '../../../sync/outboxSlice';
import {useSaveAction} from '../../forms/useSaveAction';
import {UploadBadge} from '../../media/UploadBadge';
import {useMediaFile} from '../../media/useMediaFile';
import {CardPhoto} from './CardPhoto';

function selectCardUpload(state, leadId) {
  return selectUploads(state)
    .filter(upload => upload.purpose === 'card' && upload.parentId === leadId)
    .at(-1);
}

/** The card photo of `lead`: the queued one if there is one, otherwise the uploaded one. */
export function CardPhotoSection({lead}) {
  const {files} = useAdapters();
  const saveAction = useSaveAction();
  const upload = useSelector(state => selectCardUpload(state, lead.id));
  const uploadedPhoto = useMediaFile(upload ? null : lead.cardImagePath);

  if (!upload && !lead.cardImagePath) return null;
  const photo = upload ? {uri: files.getPhotoUri(upload.fileName)} : uploadedPhoto;
  return (
    <Section title="Business card" accessory={upload ? <UploadBadge upload={upload} /> : null}>
      <CardPhoto {...photo} />
      {upload?.status === 'failed' ? (
        <Banner
          tone="error"
          message={upload.error.message}
          actionLabel="Retry"
          onAction={() => saveAction(retryUpload(upload))}
        />
      ) : null}
    </Section>
  );
}
