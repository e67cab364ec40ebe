import {MAX_REASSIGNMENT_COUNT} from '@sunward/domain';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Text} from '../../../design-system';
import {ArrowRightLeftIcon} from '../../../design-system/icons';
import {selectRecords} from '../../../sync/recordSelectors';
import {formatCount} from '../../../utils/formatText';
import {RECORD_KINDS} from '../recordKinds';
import {ReassignSheet} from './ReassignSheet';

export function SelectionFooter({type, selection: {selectedIds, endSelection}}) {
  const [isReassigning, setIsReassigning] = useState(false);
  const allRecords = useSelector(state => selectRecords(state, type));
  const records = useMemo(
    () => allRecords.filter(({id}) => selectedIds.has(id)),
    [allRecords, selectedIds],
  );
  const {noun} = RECORD_KINDS[type];
  const isEmpty = records.length === 0;
  const isOverLimit = records.length > MAX_REASSIGNMENT_COUNT;

  return (
    <>
      {isOverLimit ? (
        <Text variant="secondary" color="error" align="center" role="alert">
          {`Reassign at most ${formatCount(MAX_REASSIGNMENT_COUNT, noun)} at a time.`}
        </Text>
      ) : null}
      <Button
        icon={ArrowRightLeftIcon}
        label={
          isEmpty ? `Choose ${noun}s to reassign` : `Reassign ${formatCount(records.length, noun)}`
        }
        isDisabled={isEmpty || isOverLimit}
        onPress={() => setIsReassigning(true)}
      />
      <ReassignSheet
        isOpen={isReassigning}
        type={type}
        records={records}
        onReassigned={endSelection}
        onClose={() => setIsReassigning(false)}
      />
    </>
  );
}
