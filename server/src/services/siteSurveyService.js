import {
  createEnumField,
  FieldValidationError,
  MAX_SITE_PHOTO_COUNT,
  requireValue,
  SITE_PHOTO_LABELS,
  SITE_PHOTO_LIMIT_MESSAGE,
  SITE_SURVEY_DEFAULTS,
  siteSurveySchema,
  validateFields,
} from '@sunward/domain';
import {object} from 'yup';
import {attachMedia, detachMedia, uploadPathField} from './media/index.js';
import {DEAL_RECORD_PRECONDITION_FIELDS, saveDealRecord} from './sync/dealRecords.js';
import {findRecords, getVisibleRecord} from './sync/recordReads.js';
import {CREATE_FIELDS, runRecordRequest} from './sync/recordRequest.js';
import {destroyRecords, insertRecords} from './sync/recordWrites.js';

const saveSurveySchema = siteSurveySchema.shape(DEAL_RECORD_PRECONDITION_FIELDS);
const createPhotoSchema = object({
  ...CREATE_FIELDS,
  label: requireValue(createEnumField(Object.keys(SITE_PHOTO_LABELS)), 'Choose a label'),
  path: uploadPathField,
});

export function saveSiteSurvey(context, dealId, input) {
  return saveDealRecord(context, 'siteSurveys', {
    dealId,
    input: validateFields(saveSurveySchema, input),
    defaults: SITE_SURVEY_DEFAULTS,
  });
}

/** Attaches the caller's upload to a deal. A repeated `id` or `path` returns the existing photo. */
export function createSitePhoto(context, dealId, input) {
  const {user} = context;
  const fields = validateFields(createPhotoSchema, input);
  return runRecordRequest(context, 'sitePhotos', async write => {
    const deal = await getVisibleRecord(user, 'deals', dealId, write);
    const photos = await findRecords('sitePhotos', {dealId: deal.id}, write);
    const existingPhoto = photos.find(({id, path}) => id === fields.id || path === fields.path);
    if (existingPhoto) return existingPhoto;
    if (photos.length >= MAX_SITE_PHOTO_COUNT) {
      throw new FieldValidationError({path: SITE_PHOTO_LIMIT_MESSAGE});
    }

    await attachMedia(
      [fields.path],
      {access: 'deal', dealId: deal.id},
      {transaction: write.transaction, uploaderId: user.id},
    );
    const values = {...fields, dealId: deal.id, ownerId: deal.ownerId};
    const [photo] = await insertRecords(write, 'sitePhotos', [values]);
    if (!photo) throw new FieldValidationError({id: 'This id is already in use'});
    return photo;
  });
}

export function deleteSitePhoto(context, id) {
  return runRecordRequest(context, 'sitePhotos', async write => {
    const photo = await getVisibleRecord(context.user, 'sitePhotos', id, write);
    await destroyRecords(write, 'sitePhotos', {id: photo.id});
    await detachMedia([photo.path], {transaction: write.transaction});
    return {...photo, deleted: true};
  });
}
