import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectHasSynced, selectRecord} from '../../sync/recordSelectors';

/**
 * Returns `{record, isRemoved}` for the record `id` of `type`. After a sync removes it, `record`
 * stays its last version, so that an open form keeps what was typed.
 */
export function useRetainedRecord(type, id) {
  const currentRecord = useSelector(state => selectRecord(state, type, id));
  // The cache lacks the record during a reset too.
  const hasSynced = useSelector(selectHasSynced);
  const [lastRecord, setLastRecord] = useState(currentRecord);
  if (currentRecord && currentRecord !== lastRecord) setLastRecord(currentRecord);

  const retainedRecord = lastRecord?.id === id ? lastRecord : undefined;
  return {record: currentRecord ?? retainedRecord, isRemoved: hasSynced && !currentRecord};
}
