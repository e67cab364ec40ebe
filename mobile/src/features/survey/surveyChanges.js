import {listDealRecordChanges} from '../../sync/dealRecords';
import {enqueueChanges} from '../../sync/enqueueChanges';
import {discardUpload} from '../../sync/outboxRepairs';

export function saveSiteSurvey(deal, baseSurvey, fields) {
  return enqueueChanges(listDealRecordChanges('saveSiteSurvey', deal, baseSurvey, fields));
}

/** Queues the stored photo `fileName` for the deal `dealId` of the lead `leadId`. */
export function addSitePhoto({dealId, leadId, label, fileName}) {
  return enqueueChanges(
    [],
    [{purpose: 'site', fileName, leadId, parentId: dealId, fields: {label}}],
  );
}

/** `photo` is an element of `selectSitePhotos`. */
export function deleteSitePhoto(deal, photo) {
  if (photo.upload) return discardUpload(photo.upload);
  return enqueueChanges([
    {
      operation: 'deleteSitePhoto',
      recordId: photo.id,
      leadIds: [deal.leadId],
      context: {dealTitle: deal.title},
    },
  ]);
}
