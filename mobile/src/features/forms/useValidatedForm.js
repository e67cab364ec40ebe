import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useAdapters} from '../../adapters/AdaptersContext';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {getErrorMessage} from './getErrorMessage';

/**
 * Returns a react-hook-form form that validates with a domain `schema`, and these additions:
 * `submit`, `isSubmitting`, `submitError`, `hasSaved` and `hasUnsavedChanges`.
 *
 * `onSubmit(values)` saves the normalised values. If it rejects, the form keeps what was typed and
 * shows the error. `onSaved(result)` runs once `hasUnsavedChanges` is false, so it may navigate.
 * `context` overrides members of the regional validation context, such as `currency`.
 */
export function useValidatedForm({schema, context, defaultValues, onSubmit, onSaved}) {
  const {haptics} = useAdapters();
  const {validationContext} = useRegionalSettings();
  const form = useForm({
    defaultValues,
    resolver: yupResolver(schema),
    context: {...validationContext, ...context},
  });
  const {isDirty, isSubmitting} = form.formState;
  const [submitError, setSubmitError] = useState(null);
  const [completedSave, setCompletedSave] = useState(null);
  const isSubmittingRef = useRef(false);

  const notifySaved = useEffectEvent(result => onSaved?.(result));
  useEffect(() => {
    if (!completedSave) return;
    isSubmittingRef.current = false;
    notifySaved(completedSave.result);
  }, [completedSave]);

  function showError(error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    fieldErrors.forEach(([name, message]) => form.setError(name, {message}));
    if (fieldErrors.length === 0) setSubmitError(getErrorMessage(error));
  }

  function endFailedSubmit() {
    isSubmittingRef.current = false;
    haptics.trigger('warning');
  }

  async function saveValues(values) {
    try {
      const typedValues = form.getValues();
      const result = await onSubmit(values);
      haptics.trigger('success');
      form.reset(typedValues, {keepValues: true});
      setCompletedSave({result});
    } catch (error) {
      showError(error);
      endFailedSubmit();
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    await form.handleSubmit(saveValues, endFailedSubmit)();
  }

  return {
    ...form,
    submit: submitForm,
    isSubmitting,
    submitError,
    hasSaved: completedSave !== null,
    hasUnsavedChanges: isDirty,
  };
}
