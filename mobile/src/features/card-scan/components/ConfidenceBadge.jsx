import {Badge} from '../../../design-system';
import {CheckIcon} from '../../../design-system/icons';
import {isLowConfidence} from '../cardFields';

/** `confidence` is from 0 to 1. */
export function ConfidenceBadge({confidence}) {
  const percentage = `${Math.round(confidence * 100)}%`;

  if (isLowConfidence(confidence)) {
    return <Badge tone="warning" label={`${percentage} · please check`} />;
  }
  return (
    <Badge
      accessible
      aria-label={`${percentage} sure`}
      tone="success"
      icon={CheckIcon}
      label={percentage}
    />
  );
}
