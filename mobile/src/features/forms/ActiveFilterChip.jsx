import {Chip} from '../../design-system';
import {XIcon} from '../../design-system/icons';

/** Shows a filter that is in force, and removes it on a press. */
export function ActiveFilterChip({label, onRemove}) {
  return (
    <Chip
      label={label}
      aria-label={`Remove filter: ${label}`}
      trailingIcon={XIcon}
      isSelected
      onPress={onRemove}
    />
  );
}
