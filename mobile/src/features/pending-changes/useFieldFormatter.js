import {useSelector, useStore} from 'react-redux';
import {selectRecord} from '../../sync/recordSelectors';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {selectUserName} from '../team/teamSelectors';
import {RECORD_FIELDS} from './recordFields';

export function isEmptyValue(value) {
  return value === null || value === undefined || value === '';
}

/**
 * Returns `formatField(name, value)`, which gives the text of a value of the record `recordId`.
 * Amounts take the currency of the deal with that id, which a proposal shares.
 */
export function useFieldFormatter(recordId) {
  const store = useStore();
  const regionalSettings = useRegionalSettings();
  const currency = useSelector(state => selectRecord(state, 'deals', recordId)?.currency);
  const formatters = {
    ...regionalSettings,
    formatMoney: amount => regionalSettings.formatMoney(amount, currency),
    getUserName: userId => selectUserName(store.getState(), userId),
  };

  return function formatField(name, value) {
    if (isEmptyValue(value)) return 'Empty';
    return RECORD_FIELDS[name].formatValue?.(value, formatters) ?? String(value);
  };
}
