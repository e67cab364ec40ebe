import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {saveAsNewLead} from '../../sync/outboxRepairs';
import {selectHasSynced} from '../../sync/recordSelectors';
import {saveDraft, selectDrafts} from '../forms/formDrafts';
import {selectLead} from '../leads/leadSelectors';
import {logActivity} from './activityChanges';

// An activity's draft holds `text`, and a call outcome's holds `note`. Both default to a call.
function toNote([draftName, {lead, values}]) {
  return {draftName, lead, type: values.type ?? 'call', text: values.text ?? values.note ?? ''};
}

const selectLeadNotes = createSelector([selectDrafts], drafts =>
  Object.entries(drafts)
    .filter(([, draft]) => draft.lead)
    .map(toNote)
    .filter(note => note.text.trim() !== ''),
);

/** Returns `{draftName, lead, type, text}` for each unsaved note whose lead has left the device. */
export const selectOrphanedNotes = lruMemoize(
  // The cache lacks a lead during a reset too, so only a completed sync shows that it is gone.
  state =>
    selectLeadNotes(state).filter(
      ({lead}) => selectHasSynced(state) && !selectLead(state, lead.id),
    ),
  {resultEqualityCheck: shallowEqual},
);

export function discardOrphanedNote({draftName}) {
  return saveDraft(draftName, null);
}

/**
 * Logs every unsaved note of `lead` on one new copy of that lead. A draft is removed
 * after its note is logged, so a failure loses no text.
 */
export function saveOrphanedNotes(lead) {
  return async (dispatch, getState) => {
    const notes = selectOrphanedNotes(getState()).filter(note => note.lead.id === lead.id);
    const leadId = await dispatch(saveAsNewLead({lead}));
    for (const note of notes) {
      await dispatch(logActivity({type: 'lead', id: leadId, leadId}, note));
      await dispatch(discardOrphanedNote(note));
    }
    return leadId;
  };
}
