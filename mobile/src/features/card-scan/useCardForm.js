import {useRef, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {selectIsSignedIn} from '../../sync/sessionSlice';
import {useUnsavedPhoto} from '../camera/useUnsavedPhoto';
import {selectDrafts} from '../forms/formDrafts';
import {useFormDraft} from '../forms/useFormDraft';
import {useValidatedForm} from '../forms/useValidatedForm';
import {createLeadFromCard, updateLeadFromCard} from './cardChanges';
import {cardSchema, EMPTY_CARD_VALUES} from './cardFields';
import {useCardMatches} from './useCardMatches';

/**
 * Returns `{form, draft, photoUri, matches, saveAsNew, saveAsUpdate(lead)}` for the photo `fileName`,
 * which is removed if the screen closes without a save. `onSaved` receives the lead's id.
 */
export function useCardForm(fileName, onSaved) {
  const dispatch = useDispatch();
  const store = useStore();
  const [isCommitted, setIsCommitted] = useState(false);
  const baseLeadRef = useRef(null);
  const draftName = `card ${fileName}`;
  // A draft is the difference from the recognised values, so the form reopens with those as defaults.
  const [defaultValues] = useState(() => ({
    ...EMPTY_CARD_VALUES,
    ...selectDrafts(store.getState())[draftName]?.baseValues,
  }));

  async function saveCard(fields) {
    const baseLead = baseLeadRef.current;
    // Set first, since the screen may close while the photo is being queued.
    setIsKept(true);
    setIsCommitted(true);
    try {
      return await dispatch(
        baseLead
          ? updateLeadFromCard(baseLead, fields, fileName)
          : createLeadFromCard(fields, fileName),
      );
    } catch (error) {
      setIsKept(false);
      setIsCommitted(false);
      throw error;
    }
  }

  const form = useValidatedForm({
    schema: cardSchema,
    defaultValues,
    onSubmit: saveCard,
    onSaved,
  });

  const draft = useFormDraft(draftName, form, {metadata: {photoFileName: fileName}});
  // A draft outlives the session, so its photo must too.
  const {uri: photoUri, setIsKept} = useUnsavedPhoto(
    fileName,
    () => form.hasUnsavedChanges && !selectIsSignedIn(store.getState()),
  );
  const matches = useCardMatches(form.control, {isFrozen: isCommitted});

  function submitForm(baseLead) {
    baseLeadRef.current = baseLead;
    return form.submit();
  }

  return {
    form,
    draft,
    photoUri,
    matches,
    saveAsNew: () => submitForm(null),
    saveAsUpdate: submitForm,
  };
}
