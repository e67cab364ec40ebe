import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {showToast} from '../../design-system';
import {getErrorMessage} from './getErrorMessage';

/**
 * Returns `saveAction(thunk, successMessage?)` for a save that has no form. It shows a failure as a
 * toast, and resolves with `{result}` on success or null on failure.
 */
export function useSaveAction() {
  const dispatch = useDispatch();
  const {haptics} = useAdapters();

  return useCallback(
    async (thunk, successMessage) => {
      try {
        const result = await dispatch(thunk);
        haptics.trigger('success');
        if (successMessage) showToast({message: successMessage, tone: 'success'});
        return {result};
      } catch (error) {
        showToast({message: getErrorMessage(error), tone: 'error'});
        return null;
      }
    },
    [dispatch, haptics],
  );
}
