import {useEffect, useRef, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {selectIsSignedIn} from '../../sync/sessionSlice';
import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {getChangedFields} from '../../utils/getChangedFields';
import {logError} from '../../utils/logError';

const SAVE_DELAY_MS = 400;

function saveDraft(name, draft) {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    await dispatch(
      updateStoredValue('user', 'formDrafts', ({[name]: previousDraft, ...otherDrafts} = {}) =>
        draft ? {...otherDrafts, [name]: draft} : otherDrafts,
      ),
    ).catch(error => logError('save a form draft', error));
  };
}

/**
 * Keeps what a signed-in user types into `form` on disk under `name`, and restores it if the system
 * ends the app first. Leaving the form removes the draft. Returns true when one was restored.
 */
export function useFormDraft(name, {setValue, subscribe}) {
  const dispatch = useDispatch();
  const store = useStore();
  const [restoredDraft] = useState(
    () => selectStoredValue(store.getState(), 'user', 'formDrafts')?.[name],
  );
  const hasDraftRef = useRef(Boolean(restoredDraft));

  useEffect(() => {
    Object.entries(restoredDraft ?? {}).forEach(([fieldName, value]) =>
      setValue(fieldName, value, {shouldDirty: true}),
    );
    let timer;
    const unsubscribe = subscribe({
      formState: {values: true},
      callback: ({values, defaultValues}) => {
        clearTimeout(timer);
        timer = setTimeout(() => {
          const draft = getChangedFields(defaultValues, values);
          hasDraftRef.current = Object.keys(draft).length > 0;
          dispatch(saveDraft(name, hasDraftRef.current ? draft : null));
        }, SAVE_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      if (hasDraftRef.current) dispatch(saveDraft(name, null));
    };
  }, [dispatch, name, restoredDraft, setValue, subscribe]);

  return Boolean(restoredDraft);
}
