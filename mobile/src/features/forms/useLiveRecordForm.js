import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useFormDraft} from './useFormDraft';
import {useValidatedForm} from './useValidatedForm';

/**
 * Returns the form of a synced `record` whose screen stays open after a save, with
 * `draft` added. It follows `record` until the user edits. From then on it keeps that
 * version as the `baseRecord` of `saveRecord(baseRecord, fields)`, so a later change is detected.
 */
export function useLiveRecordForm({
  record,
  draftName,
  schema,
  context,
  toFormValues,
  saveRecord,
  onSaved,
}) {
  const dispatch = useDispatch();
  const [baseRecord, setBaseRecord] = useState(record);
  const form = useValidatedForm({
    schema,
    context,
    defaultValues: toFormValues(baseRecord),
    onSubmit: fields => dispatch(saveRecord(baseRecord, fields)),
    onSaved,
  });
  const draft = useFormDraft(draftName, form);
  const isEditing = form.hasUnsavedChanges || form.isSubmitting;
  if (!isEditing && record !== baseRecord) setBaseRecord(record);

  const shownRecordRef = useRef(record);
  const resetForm = useEffectEvent(() => form.reset(toFormValues(baseRecord)));
  useEffect(() => {
    // A reset on opening would erase a restored draft.
    if (shownRecordRef.current === baseRecord) return;
    shownRecordRef.current = baseRecord;
    resetForm();
  }, [baseRecord]);

  return {...form, draft};
}
