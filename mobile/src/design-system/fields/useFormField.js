import {useContext, useEffect, useEffectEvent, useRef} from 'react';
import {useController} from 'react-hook-form';
import {ScrollIntoViewContext} from '../layout/useScrollIntoView';

/**
 * Returns react-hook-form's `field`, and `errorProps` for the `Field` that shows it. After a failed
 * submit, the first field with an error scrolls into view.
 */
export function useFormField({control, name}) {
  const {field, fieldState, formState} = useController({control, name});
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const containerRef = useRef(null);
  const error = fieldState.error?.message;

  const scrollToError = useEffectEvent(() => {
    if (error) scrollIntoView?.(containerRef);
  });
  useEffect(() => {
    if (formState.submitCount > 0) scrollToError();
  }, [formState.submitCount]);

  return {field, errorProps: {error, containerRef}};
}
