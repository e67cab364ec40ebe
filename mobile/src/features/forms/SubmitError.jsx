import {Banner} from '../../design-system';

/** Shows the `submitError` of a `useValidatedForm` form, if any. */
export function SubmitError({form}) {
  return form.submitError ? <Banner tone="error" isCompact title={form.submitError} /> : null;
}
