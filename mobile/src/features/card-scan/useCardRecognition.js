import {useEffect, useEffectEvent, useMemo} from 'react';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {useScanCardMutation} from './api';
import {toCardValues} from './cardFields';

/**
 * Reads the photo `fileName` and fills the fields of `form` that are still empty.
 * Returns `{result, recognizedValues, error, retry}`; without a result or an error, it is reading.
 */
export function useCardRecognition(fileName, form) {
  const {formatPhone} = useRegionalSettings();
  const [scanCard, {data: result, error}] = useScanCardMutation();
  const recognizedValues = useMemo(
    () => (result ? toCardValues(result, formatPhone) : null),
    [formatPhone, result],
  );

  useEffect(() => {
    scanCard(fileName);
  }, [fileName, scanCard]);

  // As defaults, recognised values do not count as edits, so a retake asks no question.
  const fillEmptyFields = useEffectEvent(() => {
    for (const [name, value] of Object.entries(recognizedValues)) {
      // An empty field that has a default value was cleared by the user.
      const isUnfilled = form.getValues(name) === '' && form.formState.defaultValues[name] === '';
      if (value && isUnfilled) form.resetField(name, {defaultValue: value});
    }
  });
  useEffect(() => {
    if (result) fillEmptyFields();
  }, [result]);

  return {result, recognizedValues, error, retry: () => scanCard(fileName)};
}
