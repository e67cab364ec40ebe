import {ApiError, serializeError} from '../api/ApiError';
import {buildFileRequest} from '../api/buildFileRequest';
import {getMediaFileName} from '../api/getMediaFileName';
import {logError} from '../utils/logError';
import {createPhotoPart} from './createPhotoPart';
import {discardPhoto} from './discardPhoto';
import {listWrites} from './listWrites';
import {getOperation} from './operations';
import {outboxEdited, selectOutboxEntries, selectUploads} from './outboxSlice';
import {PHOTO_ATTACHMENTS} from './photoAttachments';
import {uploadAttached} from './syncActions';

const UNREADABLE_PHOTO_ERROR = {message: 'This photo could not be read', isTransient: false};

/** Returns the pending uploads whose parent record exists on the server. */
function selectDueUploads(state) {
  const unsentRecordIds = selectOutboxEntries(state)
    .filter(entry => getOperation(entry).isCreate)
    .map(entry => entry.recordId);
  return selectUploads(state).filter(
    upload => upload.status === 'pending' && !unsentRecordIds.includes(upload.parentId),
  );
}

async function updateUpload({dispatch, saveState}, update) {
  dispatch(outboxEdited({updates: [update]}));
  await saveState();
}

async function transferPhoto(context, {id, fileName}) {
  const {http, files} = context;
  // A phone reports a missing file as a network error, which would be retried without end.
  if (!(await files.hasPhoto(fileName))) throw new Error(`Photo "${fileName}" does not exist`);
  const {data} = await http.request(buildFileRequest('/media', createPhotoPart(files, fileName)));
  await updateUpload(context, {id, mediaPath: data.path});
  return data.path;
}

/** Keeps the photo viewable offline. After a failure it is downloaded when it is next shown. */
function cachePhoto(files, {fileName}, mediaPath) {
  const uri = files.getPhotoUri(fileName);
  return files
    .copyToDownloads({uri, area: 'private', fileName: getMediaFileName(mediaPath)})
    .catch(error => logError('cache a photo', error));
}

async function attachPhoto({http, files, dispatch, getState, saveState}, upload, mediaPath) {
  const isDiscarded = !selectUploads(getState()).some(({id}) => id === upload.id);
  if (isDiscarded) return;
  const {recordType, buildRequest} = PHOTO_ATTACHMENTS[upload.purpose];
  const {data} = await http.request(buildRequest(upload, mediaPath));
  await cachePhoto(files, upload, mediaPath);
  dispatch(uploadAttached({uploadId: upload.id, writes: listWrites(recordType, data)}));
  // The file must outlive the queue item on disk, which a restart would send again.
  if (await saveState()) await discardPhoto(files, upload.fileName);
}

async function sendUpload(context, upload) {
  if (upload.mediaPath) {
    try {
      await attachPhoto(context, upload, upload.mediaPath);
      return;
    } catch (error) {
      // The server removes a transferred file that stays unattached, so it is transferred again.
      if (!error.fieldErrors?.path) throw error;
    }
  }
  await attachPhoto(context, upload, await transferPhoto(context, upload));
}

function failUpload(context, {id}, error) {
  logError('upload a photo', error);
  const shownError = error instanceof ApiError ? error : UNREADABLE_PHOTO_ERROR;
  return updateUpload(context, {id, status: 'failed', error: serializeError(shownError)});
}

/** Uploads and attaches each due photo. A failure does not stop the photos of other records. */
export async function sendUploads(context) {
  const transientErrorsByParentId = new Map();
  for (const upload of selectDueUploads(context.getState())) {
    // A record's photos stay in order, or an older card photo could replace a newer one.
    if (transientErrorsByParentId.has(upload.parentId)) continue;
    try {
      await sendUpload(context, upload);
    } catch (error) {
      if (error.isTransient) transientErrorsByParentId.set(upload.parentId, error);
      else await failUpload(context, upload, error);
    }
  }
  const [transientError] = transientErrorsByParentId.values();
  if (transientError) throw transientError;
}
