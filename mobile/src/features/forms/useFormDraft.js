import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {selectIsSignedIn} from '../../sync/sessionSlice';
import {buildDraft, saveDraft, selectDraft} from './formDrafts';

const SAVE_DELAY_MS = 400;

/**
 * Keeps what a user or visitor types into `form` on disk under `name`, and restores it when the form
 * next opens. A stale draft would hide a newer value, so it waits for `restore()`. Unmounting
 * removes the draft unless `shouldKeepOnUnmount` is true. The members of `metadata` are stored with
 * the draft.
 *
 * Returns the `draft` prop of `DraftBanner`: `{isRestored, restore}`, or null without a draft or
 * after a save.
 */
export function useFormDraft(name, form, {shouldKeepOnUnmount = false, metadata} = {}) {
  const {setValue, subscribe} = form;
  const dispatch = useDispatch();
  const store = useStore();
  // Fixed on opening: a user's form outlives their session, and its text must not reach a visitor.
  const [scope] = useState(() => (selectIsSignedIn(store.getState()) ? 'user' : 'device'));
  const [draft] = useState(() =>
    selectDraft(store.getState(), name, form.formState.defaultValues, scope),
  );
  const [isRestored, setIsRestored] = useState(!draft?.isStale);
  const isStoredRef = useRef(draft !== null);

  const storeDraft = useEffectEvent(nextDraft => {
    if (nextDraft) dispatch(saveDraft(name, {...nextDraft, ...metadata}, scope));
    else if (isStoredRef.current) dispatch(saveDraft(name, null, scope));
    isStoredRef.current = nextDraft !== null;
  });
  const storeFormValues = useEffectEvent(() =>
    storeDraft(buildDraft(form.formState.defaultValues, form.getValues())),
  );

  useEffect(() => {
    let timer;
    const unsubscribe = subscribe({
      formState: {values: true},
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(() => storeFormValues(), SAVE_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      if (shouldKeepOnUnmount) storeFormValues();
      else storeDraft(null);
    };
  }, [shouldKeepOnUnmount, subscribe]);

  useEffect(() => {
    if (!draft || !isRestored) return;
    Object.entries(draft.values).forEach(([fieldName, value]) =>
      setValue(fieldName, value, {shouldDirty: true}),
    );
  }, [draft, isRestored, setValue]);

  if (!draft || form.hasSaved) return null;
  return {isRestored, restore: () => setIsRestored(true)};
}
