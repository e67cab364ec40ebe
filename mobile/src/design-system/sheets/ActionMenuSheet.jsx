import {MenuRow} from '../components/MenuRow';
import {Stack} from '../layout/Stack';
import {Sheet} from './Sheet';
import {useActionAfterClose} from './useActionAfterClose';

/** Each action's `onPress` runs after the sheet has closed. */
export function ActionMenuSheet({actions, onClose, onClosed, ...sheetProps}) {
  const {closeWithAction, handleClosed} = useActionAfterClose({onClose, onClosed});

  return (
    <Sheet onClose={onClose} onClosed={handleClosed} {...sheetProps}>
      <Stack gap="none">
        {actions.map(({label, description, onPress, ...rowProps}) => (
          <MenuRow
            key={label}
            title={label}
            subtitle={description}
            hasChevron={false}
            onPress={() => closeWithAction(onPress)}
            {...rowProps}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
