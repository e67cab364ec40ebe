import {IconButton} from '../../../design-system';
import {ListChecksIcon} from '../../../design-system/icons';

/** The header button that starts `selection`, for those who may. */
export function SelectionButton({label, selection}) {
  return selection.isAvailable ? (
    <IconButton icon={ListChecksIcon} label={label} onPress={() => selection.selectIds([])} />
  ) : null;
}
