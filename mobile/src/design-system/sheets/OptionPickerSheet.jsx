import {useAdapters} from '../../adapters/AdaptersContext';
import {OptionList} from './OptionList';
import {Sheet} from './Sheet';
import {useActionAfterClose} from './useActionAfterClose';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** `onSelect(value)` runs after the sheet has closed. */
export function OptionPickerSheet({options, value, onSelect, onClose, onClosed, ...sheetProps}) {
  const {haptics} = useAdapters();
  const {closeWithAction, handleClosed} = useActionAfterClose({onClose, onClosed});
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function handleSelect(selectedValue) {
    haptics.trigger('selection');
    closeWithAction(() => onSelect(selectedValue));
  }

  return (
    <Sheet isFullHeight={isSearchable} onClose={onClose} onClosed={handleClosed} {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        isSearchable={isSearchable}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
