import {selectIsSignedIn} from '../../sync/sessionSlice';
import {FORM_DRAFTS_NAME, selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {getChangedFields, isSameValue} from '../../utils/getChangedFields';
import {logError} from '../../utils/logError';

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

/** Returns the typed values of the draft `name`, or undefined. */
export function selectDraftValues(state, name) {
  return selectStoredValue(state, 'user', FORM_DRAFTS_NAME)?.[name]?.values;
}

/**
 * Returns `{values, isStale}` for the part of the draft `name` that differs from `defaultValues`,
 * or null. `isStale` is true when one of those fields has changed since the draft was typed.
 */
export function selectDraft(state, name, defaultValues) {
  const draft = selectStoredValue(state, 'user', FORM_DRAFTS_NAME)?.[name];
  const values = getChangedFields(defaultValues, draft?.values ?? {});
  const fieldNames = Object.keys(values);
  if (fieldNames.length === 0) return null;
  const isStale = fieldNames.some(
    fieldName => !isSameValue(draft.baseValues[fieldName], defaultValues[fieldName]),
  );
  return {values, isStale};
}

/** Stores `draft` under `name` for the signed-in user. A null `draft` removes the stored one. */
export function saveDraft(name, draft) {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    await dispatch(
      updateStoredValue('user', FORM_DRAFTS_NAME, ({[name]: previousDraft, ...otherDrafts} = {}) =>
        draft ? {...otherDrafts, [name]: draft} : otherDrafts,
      ),
    ).catch(error => logError('save a form draft', error));
  };
}
