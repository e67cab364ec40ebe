import {
  DEAL_STAGE_LABELS,
  DEAL_STAGES,
  DEFAULT_PROBABILITY_BY_STAGE,
  isClosedStage,
} from '@sunward/domain';
import {useState} from 'react';
import {OptionPickerSheet} from '../../../design-system';
import {STAGE_APPEARANCE} from '../stageAppearance';
import {useStageMove} from '../useStageMove';
import {LostReasonSheet} from './LostReasonSheet';

const STAGE_OPTIONS = DEAL_STAGES.map(stage => ({
  value: stage,
  label: DEAL_STAGE_LABELS[stage],
  description: isClosedStage(stage) ? undefined : `${DEFAULT_PROBABILITY_BY_STAGE[stage]}% likely`,
  ...STAGE_APPEARANCE[stage],
}));

/** Moves `deal` to the chosen stage, after asking for a reason if that is 'lost'. */
export function StagePicker({deal, isOpen, onClose}) {
  const moveDeal = useStageMove();
  const [isReasonOpen, setIsReasonOpen] = useState(false);

  function handleSelect(stage) {
    if (stage === deal.stage) return;
    if (stage === 'lost') setIsReasonOpen(true);
    else moveDeal(deal, stage);
  }

  return (
    <>
      <OptionPickerSheet
        isOpen={isOpen}
        title="Move to stage"
        subtitle={deal.title}
        options={STAGE_OPTIONS}
        value={deal.stage}
        onSelect={handleSelect}
        onClose={onClose}
      />
      <LostReasonSheet deal={deal} isOpen={isReasonOpen} onClose={() => setIsReasonOpen(false)} />
    </>
  );
}
