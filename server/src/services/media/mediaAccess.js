import {queryRow} from '../../database/queries.js';
import {NotFoundError} from '../../errors.js';
import {getVisibleRecord} from '../sync/recordReads.js';
import {isMediaName} from './mediaPaths.js';

const SELECT_MEDIA_SQL = `
  SELECT name, content_type AS "contentType", uploader_id AS "uploaderId", access,
    lead_id AS "leadId", deal_id AS "dealId"
  FROM media WHERE name = $name`;

/** Returns the row of the file `name`, or throws a 404. */
export async function getMedia(name) {
  const media = isMediaName(name) && (await queryRow(SELECT_MEDIA_SQL, {bind: {name}}));
  if (!media) throw new NotFoundError();
  return media;
}

/** Throws a 404 unless the signed-in `user` may read `media`. */
export async function assertCanReadMedia(user, {access, uploaderId, leadId, dealId}) {
  if (access === null && uploaderId !== user.id) throw new NotFoundError();
  if (access === 'lead') await getVisibleRecord(user, 'leads', leadId);
  if (access === 'deal') await getVisibleRecord(user, 'deals', dealId);
}
