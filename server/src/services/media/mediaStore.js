import {randomUUID} from 'node:crypto';
import {copyFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {FieldValidationError} from '@sunward/domain';
import {addHours} from 'date-fns';
import {queryRows} from '../../database/queries.js';
import {buildMediaPath, parseMediaName} from './mediaPaths.js';

const UNATTACHED_LIFETIME_HOURS = 24;

// No type here can run a script in a browser, as HTML and SVG can.
const EXTENSION_BY_CONTENT_TYPE = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

const ATTACH_SQL = `
  UPDATE media SET access = $access, lead_id = $leadId, deal_id = $dealId, expires_at = NULL
  WHERE name = ANY($names) AND (
    (expires_at > now() AND ($uploaderId::uuid IS NULL OR uploader_id = $uploaderId))
    OR lead_id = $leadId
    OR deal_id = $dealId
    OR (access IN ('public', 'members') AND $access IN ('public', 'members'))
  )
  RETURNING name`;

const getExpiryTime = () => addHours(new Date(), UNATTACHED_LIFETIME_HOURS);

/**
 * Stores `buffer`, or a copy of `filePath`, in `mediaDirectory` (see the configuration) and returns
 * its path, `/media/<name>`. The caller has checked that the content is of `contentType`.
 * The file expires unless `attachMedia` receives its path. Call it outside a transaction.
 */
export async function saveMedia({
  mediaDirectory,
  buffer,
  filePath,
  contentType,
  uploaderId = null,
}) {
  const extension = EXTENSION_BY_CONTENT_TYPE[contentType];
  if (!extension) throw new RangeError(`contentType is not supported, received ${contentType}`);
  if (!mediaDirectory) throw new TypeError('mediaDirectory is required');
  const name = `${randomUUID()}.${extension}`;

  // The row comes first, so that the media job also removes a partly written file.
  await queryRows(
    `INSERT INTO media (name, content_type, uploader_id, expires_at)
     VALUES ($name, $contentType, $uploaderId, $expiresAt)`,
    {bind: {name, contentType, uploaderId, expiresAt: getExpiryTime()}},
  );
  const destinationPath = path.join(mediaDirectory, name);
  await (buffer ? writeFile(destinationPath, buffer) : copyFile(filePath, destinationPath));
  return buildMediaPath(name);
}

/**
 * Keeps the files at `mediaPaths`, readable according to `access`: 'public', 'members' (anyone
 * signed in), 'lead' with `leadId`, or 'deal' with `dealId`. It can be repeated, and can switch a
 * file between 'public' and 'members'. Throws a FieldValidationError for `fieldName` if a file is
 * unknown, expired, attached to another record, or a new upload of someone other than `uploaderId`.
 */
export async function attachMedia(
  mediaPaths,
  {access, leadId = null, dealId = null},
  {transaction, uploaderId = null, fieldName = 'path'} = {},
) {
  const names = [...new Set(mediaPaths)].map(parseMediaName);
  const attachedRows = await queryRows(ATTACH_SQL, {
    bind: {names, access, leadId, dealId, uploaderId},
    transaction,
  });
  if (attachedRows.length < names.length) {
    throw new FieldValidationError({[fieldName]: 'This file is not available – upload it again'});
  }
}

/** Makes the files at `mediaPaths` unattached again. Other values, such as URLs, are ignored. */
export async function detachMedia(mediaPaths, {transaction} = {}) {
  await queryRows(
    `UPDATE media SET access = NULL, lead_id = NULL, deal_id = NULL, expires_at = $expiresAt
     WHERE name = ANY($names) AND access IS NOT NULL`,
    {bind: {names: mediaPaths.map(parseMediaName), expiresAt: getExpiryTime()}, transaction},
  );
}
