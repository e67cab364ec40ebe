import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Grid, OptionPickerSheet, Text} from '../../../design-system';
import {RotateCcwIcon} from '../../../design-system/icons';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {useSaveAction} from '../../forms/useSaveAction';
import {useOwnerOptions} from '../../team/useOwnerOptions';
import {convertEnquiry, updateEnquiryStatus} from '../enquiryChanges';

/** The footer of an open or closed enquiry. */
export function EnquiryActions({enquiry: {id, name, status}}) {
  const saveAction = useSaveAction();
  const ownerOptions = useOwnerOptions();
  const isConnected = useSelector(selectIsConnected);
  const [isPickingOwner, setIsPickingOwner] = useState(false);
  const [pendingStatus, setPendingStatus] = useState(null);

  async function saveChange(nextStatus, thunk, successMessage) {
    setPendingStatus(nextStatus);
    await saveAction(thunk, successMessage);
    setPendingStatus(null);
  }

  function handleOwnerSelect(ownerId) {
    const owner = ownerOptions.find(option => option.value === ownerId);
    saveChange('converted', convertEnquiry(id, ownerId), `Lead assigned to ${owner.label}`);
  }

  function getButtonState(nextStatus) {
    const isLoading = pendingStatus === nextStatus;
    return {isLoading, isDisabled: !isConnected || (pendingStatus !== null && !isLoading)};
  }

  return (
    <>
      {isConnected ? null : (
        <Text variant="secondary" align="center">
          Connect to change this enquiry.
        </Text>
      )}
      {status === 'closed' ? (
        <Button
          variant="tonal"
          icon={RotateCcwIcon}
          label="Reopen enquiry"
          {...getButtonState('open')}
          onPress={() => saveChange('open', updateEnquiryStatus(id, 'open'), 'Enquiry reopened')}
        />
      ) : (
        <Grid gap="sm">
          <Button
            variant="outline"
            label="Close enquiry"
            {...getButtonState('closed')}
            onPress={() =>
              saveChange('closed', updateEnquiryStatus(id, 'closed'), 'Enquiry closed')
            }
          />
          <Button
            label="Convert to lead"
            {...getButtonState('converted')}
            onPress={() => setIsPickingOwner(true)}
          />
        </Grid>
      )}
      <OptionPickerSheet
        isOpen={isPickingOwner}
        title="Who takes this lead?"
        subtitle={`${name} becomes their lead, with the details of this enquiry.`}
        options={ownerOptions}
        onSelect={handleOwnerSelect}
        onClose={() => setIsPickingOwner(false)}
      />
    </>
  );
}
