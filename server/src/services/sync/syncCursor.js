import {isUuid} from '@sunward/domain';
import {decodeCursor, encodeCursor} from '../cursors.js';

// A cursor holds:
// - `scopeKey`: the database epoch, user, team and role for which it was issued.
// - `baseVersion`: the team's version when the device last caught up, or began a full download.
//   The device needs only the removals after it.
// - `position`: the `{version, type, id}` of the last row of an unfinished pull, otherwise null.

const isVersion = value => Number.isSafeInteger(value) && value >= 0;

function isValidPosition(position) {
  return isVersion(position?.version) && typeof position.type === 'string' && isUuid(position.id);
}

function isValidCursor({scopeKey, baseVersion, position}) {
  return (
    typeof scopeKey === 'string' &&
    isVersion(baseVersion) &&
    (position === null || isValidPosition(position))
  );
}

export function buildScopeKey({user, syncState}) {
  return [syncState.epoch, user.id, user.teamId, user.role].join(':');
}

/** Returns the cursor of a device that holds nothing: before every row, with nothing to remove. */
export function createInitialCursor(context) {
  return {
    scopeKey: buildScopeKey(context),
    baseVersion: context.syncState.changeVersion,
    position: {version: 0, type: '', id: '00000000-0000-0000-0000-000000000000'},
  };
}

export function decodeSyncCursor(text) {
  return decodeCursor(text, isValidCursor);
}

export function encodeSyncCursor({scopeKey, baseVersion, position}) {
  return encodeCursor({scopeKey, baseVersion, position});
}
