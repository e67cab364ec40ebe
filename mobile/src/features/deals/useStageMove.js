import {DEAL_STAGE_LABELS} from '@sunward/domain';
import {useSaveAction} from '../forms/useSaveAction';
import {updateDeal} from './dealChanges';

/** Returns `moveDeal(deal, stage)` for any stage but 'lost', which needs a reason. */
export function useStageMove() {
  const saveAction = useSaveAction();

  return function moveDeal(deal, stage) {
    const message = stage === 'won' ? 'Deal won' : `Moved to ${DEAL_STAGE_LABELS[stage]}`;
    return saveAction(updateDeal(deal, {stage}), message);
  };
}
