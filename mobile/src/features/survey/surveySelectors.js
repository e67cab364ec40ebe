import {createSelector} from '@reduxjs/toolkit';
import {SITE_SURVEY_DEFAULTS} from '@sunward/domain';
import {selectDealRecord} from '../../sync/dealRecords';
import {selectUploads} from '../../sync/outboxSlice';
import {selectRecords} from '../../sync/recordSelectors';

export function selectSiteSurvey(state, dealId) {
  return selectDealRecord(state, 'siteSurveys', dealId, SITE_SURVEY_DEFAULTS);
}

/**
 * Returns a deal's photos, oldest first, as `{id, label, createdAt}` with the `path` of an uploaded
 * photo or the `upload` of a queued one.
 */
export const selectSitePhotos = createSelector(
  [state => selectRecords(state, 'sitePhotos'), selectUploads, (_state, dealId) => dealId],
  (records, uploads, dealId) => {
    const uploadedPhotos = records.filter(record => record.dealId === dealId);
    const queuedPhotos = uploads
      .filter(upload => upload.purpose === 'site' && upload.parentId === dealId)
      // A pull can deliver the record before the reply to its upload arrives.
      .filter(upload => !uploadedPhotos.some(({id}) => id === upload.id))
      .map(upload => ({
        id: upload.id,
        label: upload.fields.label,
        createdAt: upload.createdAt,
        upload,
      }));
    return [...uploadedPhotos, ...queuedPhotos].sort(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );
  },
);
