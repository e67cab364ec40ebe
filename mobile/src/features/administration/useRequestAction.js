import {useSaveAction} from '../forms/useSaveAction';

/** Returns `[runAction(argument, successMessage?), isRunning]`: `useSaveAction` for a mutation hook. */
export function useRequestAction([triggerMutation, {isLoading}]) {
  const saveAction = useSaveAction();
  const runAction = (argument, successMessage) =>
    saveAction(() => triggerMutation(argument).unwrap(), successMessage);
  return [runAction, isLoading];
}
