import {createTextField, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {MAX_CURSOR_LENGTH} from '../cursors.js';
import {queueDownload} from './downloadQueue.js';
import {serializeSyncPage} from './serializeSyncPage.js';
import {
  buildScopeKey,
  createInitialCursor,
  decodeSyncCursor,
  encodeSyncCursor,
} from './syncCursor.js';
import {querySyncPage} from './syncPageQuery.js';

const syncQuerySchema = object({cursor: createTextField(MAX_CURSOR_LENGTH)});

/** A cursor with a position belongs to a first sync or to a backlog, whose pages are full. */
function loadPage({user}, cursor) {
  const queryPage = () => querySyncPage(user, cursor);
  return cursor.position ? queueDownload(queryPage) : queryPage();
}

function formatPage(context, cursor, page, {shouldResetCache}) {
  const position = page.lastPosition ?? null;
  const baseVersion = position ? cursor.baseVersion : page.changeVersion;
  return serializeSyncPage(page, {
    cursor: encodeSyncCursor({scopeKey: cursor.scopeKey, baseVersion, position}),
    hasMore: position !== null,
    shouldResetCache,
    currentUser: context.user,
  });
}

async function pullFirstPage(context, {shouldResetCache}) {
  const cursor = createInitialCursor(context);
  return formatPage(context, cursor, await loadPage(context, cursor), {shouldResetCache});
}

/** Returns, as a Buffer of JSON, the next page of changes in the caller's scope since `query.cursor`. */
export async function pullChanges(context, query) {
  const cursorText = validateFields(syncQuerySchema, query).cursor;
  if (!cursorText) return pullFirstPage(context, {shouldResetCache: false});

  const cursor = decodeSyncCursor(cursorText);
  const {changeVersion} = context.syncState;
  if (cursor.scopeKey !== buildScopeKey(context) || cursor.baseVersion > changeVersion) {
    return pullFirstPage(context, {shouldResetCache: true});
  }

  // Authentication already read the team's version, so an idle team costs no further query.
  if (cursor.position === null && cursor.baseVersion === changeVersion) {
    return formatPage(context, cursor, {changeVersion}, {shouldResetCache: false});
  }

  const page = await loadPage(context, cursor);
  return cursor.baseVersion < page.purgedVersion
    ? pullFirstPage(context, {shouldResetCache: true})
    : formatPage(context, cursor, page, {shouldResetCache: false});
}
