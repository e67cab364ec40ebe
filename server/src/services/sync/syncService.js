import {createTextField, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {MAX_CURSOR_LENGTH} from '../cursors.js';
import {
  buildScopeKey,
  createInitialCursor,
  decodeSyncCursor,
  encodeSyncCursor,
} from './syncCursor.js';
import {SYNCED_TYPES} from './syncedTypes.js';
import {querySyncPage} from './syncPageQuery.js';

const syncQuerySchema = object({cursor: createTextField(MAX_CURSOR_LENGTH)});

/** Returns the JSON text of an object from `[key, JSON text of its value]` entries. */
function joinJsonEntries(entries) {
  return `{${entries.map(([key, json]) => `"${key}":${json}`).join(',')}}`;
}

// The records stay the text that PostgreSQL wrote, so a page is neither parsed nor serialised here.
function formatPage(context, cursor, page, {shouldResetCache}) {
  const position = page.lastPosition ?? null;
  const baseVersion = position ? cursor.baseVersion : page.changeVersion;
  const pageState = {
    cursor: encodeSyncCursor({scopeKey: cursor.scopeKey, baseVersion, position}),
    hasMore: position !== null,
    shouldResetCache,
    currentUser: context.user,
  };
  return joinJsonEntries([
    ['changes', joinJsonEntries(Object.keys(SYNCED_TYPES).map(type => [type, page[type] ?? '[]']))],
    ['removals', page.removals ?? '[]'],
    ...Object.entries(pageState).map(([key, value]) => [key, JSON.stringify(value)]),
  ]);
}

async function pullFirstPage(context, {shouldResetCache}) {
  const cursor = createInitialCursor(context);
  return formatPage(context, cursor, await querySyncPage(context.user, cursor), {shouldResetCache});
}

/** Returns, as JSON text, the next page of changes in the caller's scope since `query.cursor`. */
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

  const page = await querySyncPage(context.user, cursor);
  return cursor.baseVersion < page.purgedVersion
    ? pullFirstPage(context, {shouldResetCache: true})
    : formatPage(context, cursor, page, {shouldResetCache: false});
}
