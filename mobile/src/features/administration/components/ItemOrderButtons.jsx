import {IconButton, Row} from '../../../design-system';
import {ChevronDownIcon, ChevronUpIcon, TrashIcon} from '../../../design-system/icons';

/** Moves or removes the item at `index` of `count`. `onMove` receives the item's new index. */
export function ItemOrderButtons({itemName, index, count, onMove, onRemove}) {
  return (
    <Row gap="none">
      {count > 1 ? (
        <>
          <IconButton
            variant="plain"
            icon={ChevronUpIcon}
            label={`Move ${itemName} up`}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            variant="plain"
            icon={ChevronDownIcon}
            label={`Move ${itemName} down`}
            isDisabled={index === count - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      ) : null}
      <IconButton
        variant="plain"
        icon={TrashIcon}
        label={`Remove ${itemName}`}
        onPress={onRemove}
      />
    </Row>
  );
}
