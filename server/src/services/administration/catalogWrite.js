import {
  CATALOG_UPLOAD_RULES,
  FieldValidationError,
  isMediaOfKind,
  isMediaPath,
  isUuid,
} from '@sunward/domain';
import {queryRow, runTransaction} from '../../database/queries.js';
import {NotFoundError} from '../../errors.js';
import {attachMedia, detachMedia} from '../media/index.js';
import {runSharedWrite} from '../sync/sharedWrite.js';

// True if a visitor can reach the file, false if only members can, and null if nothing uses it.
const SELECT_IS_PUBLIC_SQL = `
  SELECT bool_or(public) AS "isPublic" FROM (
    SELECT true AS public FROM products WHERE $path = ANY(image_paths || video_urls)
    UNION ALL SELECT public FROM resources WHERE url = $path
  ) AS uses`;

/**
 * Runs `callback(write)` in a transaction. Catalog writes run one at a time, because a file's
 * access depends on every product and resource that uses it. `isPriceWrite` makes devices pull
 * the prices again.
 */
export function runCatalogWrite({user}, callback, {isPriceWrite = false} = {}) {
  const runWrite = isPriceWrite ? runSharedWrite : runTransaction;
  return runWrite(async transaction => {
    await queryRow("SELECT pg_advisory_xact_lock(hashtext('catalog'))", {transaction});
    return callback({transaction, uploaderId: user.id});
  });
}

/** Returns the instance of `model` with `id`, or throws a 404. */
export async function getCatalogItem({transaction}, model, id) {
  const item = isUuid(id) && (await model.findByPk(id, {transaction}));
  if (!item) throw new NotFoundError();
  return item;
}

/** Throws for `fieldName` if one of `urls` is a stored file of a kind other than `kind`. */
export function assertMediaKind(urls, kind, fieldName) {
  if (urls.filter(isMediaPath).every(path => isMediaOfKind(path, kind))) return;
  const {formatNames} = CATALOG_UPLOAD_RULES[kind];
  throw new FieldValidationError({[fieldName]: `Use a file in ${formatNames} format`});
}

/** Gives each stored file among `urls` the access that its uses now need, or lets it expire. */
export async function updateMediaAccess({transaction, uploaderId}, urls, fieldName) {
  for (const path of new Set(urls.filter(isMediaPath))) {
    const {isPublic} = await queryRow(SELECT_IS_PUBLIC_SQL, {bind: {path}, transaction});
    if (isPublic === null) {
      await detachMedia([path], {transaction});
    } else {
      const access = isPublic ? 'public' : 'members';
      await attachMedia([path], {access}, {transaction, uploaderId, fieldName});
    }
  }
}
