import {getVisibilityScope} from '@sunward/domain';
import {SYNCED_TYPES} from './syncedTypes.js';

/** Returns the attribute values that a record of `type` must have for `user` to see it. */
export function getRecordScope(user, type) {
  const {visibility} = SYNCED_TYPES[type];
  if (visibility === 'owner') return getVisibilityScope(user);
  return visibility === 'user' ? {teamId: user.teamId, userId: user.id} : {teamId: user.teamId};
}

/** Returns the scope of `user` without soft-deleted records. */
export function getLiveRecordScope(user, type) {
  const isSoftDeletable = SYNCED_TYPES[type].visibility === 'owner';
  return {...getRecordScope(user, type), ...(isSoftDeletable && {deleted: false})};
}

export function isRecordInScope(user, type, record) {
  return Object.entries(getRecordScope(user, type)).every(
    ([name, value]) => record[name] === value,
  );
}
