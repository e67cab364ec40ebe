import {useStore} from 'react-redux';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {selectUserName} from '../team/teamSelectors';
import {RECORD_FIELDS} from './recordFields';

export function isEmptyValue(value) {
  return value === null || value === undefined || value === '';
}

/** Returns `formatField(name, value)`, which gives the text of a value in an outbox entry. */
export function useFieldFormatter() {
  const store = useStore();
  const formatters = {
    ...useRegionalSettings(),
    getUserName: userId => selectUserName(store.getState(), userId),
  };

  return function formatField(name, value) {
    if (isEmptyValue(value)) return 'Empty';
    return RECORD_FIELDS[name].formatValue?.(value, formatters) ?? String(value);
  };
}
