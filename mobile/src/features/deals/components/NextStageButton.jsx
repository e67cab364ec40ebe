import {DEAL_STAGE_LABELS, getNextStage} from '@sunward/domain';
import {useEffect, useState} from 'react';
import {Button} from '../../../design-system';
import {ArrowRightIcon, RotateCcwIcon, TrophyIcon} from '../../../design-system/icons';
import {useStageMove} from '../useStageMove';

// The button stays in position after a move, so a double tap would otherwise move two stages.
const COOLDOWN_MS = 600;

/** Advances an open `deal` by one stage. For a closed deal it calls `onReopen`. */
export function NextStageButton({deal, onReopen}) {
  const moveDeal = useStageMove();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const nextStage = getNextStage(deal.stage);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  function handleAdvance() {
    setIsCoolingDown(true);
    moveDeal(deal, nextStage);
  }

  function getButtonProps() {
    if (nextStage === null) {
      return {variant: 'tonal', icon: RotateCcwIcon, label: 'Reopen deal', onPress: onReopen};
    }
    if (nextStage === 'won') {
      return {icon: TrophyIcon, label: 'Mark as won', onPress: handleAdvance};
    }
    const label = `Move to ${DEAL_STAGE_LABELS[nextStage]}`;
    return {trailingIcon: ArrowRightIcon, label, onPress: handleAdvance};
  }

  return <Button isDisabled={isCoolingDown} {...getButtonProps()} />;
}
