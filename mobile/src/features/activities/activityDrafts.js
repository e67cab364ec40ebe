import {selectDrafts} from '../forms/formDrafts';

export function getActivityDraftName(parentId) {
  return `new activity ${parentId}`;
}

/** Returns the text of the unsaved activity on the lead or deal with `parentId`, if any. */
export function selectActivityDraftText(state, parentId) {
  return selectDrafts(state)[getActivityDraftName(parentId)]?.values.text;
}
