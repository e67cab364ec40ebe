import {selectIsSignedIn} from '../../sync/sessionSlice';
import {FORM_DRAFTS_NAME, selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {getChangedFields, isSameValue} from '../../utils/getChangedFields';
import {logError} from '../../utils/logError';

const NO_DRAFTS = {};

/** Returns `{values, baseValues}` for the fields that differ from `defaultValues`, or null. */
export function buildDraft(defaultValues, formValues) {
  const values = getChangedFields(defaultValues, formValues);
  const fieldNames = Object.keys(values);
  if (fieldNames.length === 0) return null;
  return {
    values,
    baseValues: Object.fromEntries(fieldNames.map(name => [name, defaultValues[name]])),
  };
}

/** Returns the stored drafts by name, each `{values, baseValues}` and its form's metadata. */
export function selectDrafts(state, scope = 'user') {
  return selectStoredValue(state, scope, FORM_DRAFTS_NAME) ?? NO_DRAFTS;
}

/** Returns the file names of the photos that drafts hold in their `photoFileName` metadata. */
export function selectDraftPhotoNames(state) {
  return Object.values(selectDrafts(state)).flatMap(draft => draft.photoFileName ?? []);
}

/**
 * Returns `{values, isStale}` for the part of the draft `name` that differs from `defaultValues`,
 * or null. `isStale` is true when one of those fields has changed since the draft was typed.
 */
export function selectDraft(state, name, defaultValues, scope = 'user') {
  const draft = selectDrafts(state, scope)[name];
  const values = getChangedFields(defaultValues, draft?.values ?? {});
  const fieldNames = Object.keys(values);
  if (fieldNames.length === 0) return null;
  const isStale = fieldNames.some(
    fieldName => !isSameValue(draft.baseValues[fieldName], defaultValues[fieldName]),
  );
  return {values, isStale};
}

/** Stores `draft` under `name` in `scope`, 'user' or 'device'. A null `draft` removes it. */
export function saveDraft(name, draft, scope = 'user') {
  return async (dispatch, getState) => {
    if (scope === 'user' && !selectIsSignedIn(getState())) return;
    await dispatch(
      updateStoredValue(scope, FORM_DRAFTS_NAME, ({[name]: previousDraft, ...otherDrafts} = {}) =>
        draft ? {...otherDrafts, [name]: draft} : otherDrafts,
      ),
    ).catch(error => logError('save a form draft', error));
  };
}
