import {serializeError} from '../api/ApiError';
import {buildFileRequest} from '../api/buildFileRequest';
import {logError} from '../utils/logError';
import {listWrites} from './listWrites';
import {getOperation} from './operations';
import {outboxEdited, selectOutboxEntries, selectUploads} from './outboxSlice';
import {PHOTO_ATTACHMENTS} from './photoAttachments';
import {uploadAttached} from './syncActions';

/** Returns the pending uploads whose parent record exists on the server. */
function selectDueUploads(state) {
  const unsentRecordIds = selectOutboxEntries(state)
    .filter(entry => getOperation(entry).isCreate)
    .map(entry => entry.recordId);
  return selectUploads(state).filter(
    upload => upload.status === 'pending' && !unsentRecordIds.includes(upload.parentId),
  );
}

async function transferPhoto({http, files, dispatch, saveState}, {id, fileName}) {
  const filePart = await files.createUploadPart({
    uri: files.getPhotoUri(fileName),
    name: fileName,
    type: 'image/jpeg',
  });
  const {data} = await http.request(buildFileRequest('/media', filePart));
  dispatch(outboxEdited({updates: [{id, mediaPath: data.path}]}));
  await saveState();
  return data.path;
}

async function sendUpload(context, upload) {
  const {http, files, dispatch, getState, saveState} = context;
  const {recordType, buildRequest} = PHOTO_ATTACHMENTS[upload.purpose];
  const mediaPath = upload.mediaPath ?? (await transferPhoto(context, upload));
  const isDiscarded = !selectUploads(getState()).some(({id}) => id === upload.id);
  if (isDiscarded) return;
  const {data} = await http.request(buildRequest(upload, mediaPath));
  dispatch(uploadAttached({uploadId: upload.id, writes: listWrites(recordType, data)}));
  // The file must outlive the queue item on disk, which a restart would send again.
  if (await saveState()) {
    await files.removePhoto(upload.fileName).catch(error => logError('remove a photo', error));
  }
}

/** Uploads and attaches each due photo. One photo's failure does not stop the others. */
export async function sendUploads(context) {
  let transientError = null;
  for (const upload of selectDueUploads(context.getState())) {
    try {
      await sendUpload(context, upload);
    } catch (error) {
      if (error.isTransient) {
        transientError = error;
      } else {
        context.dispatch(
          outboxEdited({
            updates: [{id: upload.id, status: 'failed', error: serializeError(error)}],
          }),
        );
        await context.saveState();
      }
    }
  }
  if (transientError) throw transientError;
}
