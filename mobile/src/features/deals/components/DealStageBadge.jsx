import {DEAL_STAGE_LABELS} from '@sunward/domain';
import {Badge} from '../../../design-system';
import {ChevronDownIcon} from '../../../design-system/icons';
import {STAGE_APPEARANCE} from '../stageAppearance';

export function getStageControlLabel(deal) {
  return `Stage of ${deal.title}, ${DEAL_STAGE_LABELS[deal.stage]}`;
}

/** With `onPress` it is the control that opens the stage picker. */
export function DealStageBadge({deal, onPress}) {
  const controlProps = onPress && {
    onPress,
    trailingIcon: ChevronDownIcon,
    'aria-label': getStageControlLabel(deal),
  };
  return (
    <Badge
      label={DEAL_STAGE_LABELS[deal.stage]}
      tone={STAGE_APPEARANCE[deal.stage].tone}
      {...controlProps}
    />
  );
}
