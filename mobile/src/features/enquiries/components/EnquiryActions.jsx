import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Grid, Text} from '../../../design-system';
import {RotateCcwIcon} from '../../../design-system/icons';
import {selectIsConnected} from '../../../sync/connectionSlice';
import {useSaveAction} from '../../forms/useSaveAction';
import {convertEnquiry, updateEnquiryStatus} from '../enquiryChanges';
import {EnquiryOwnerPicker} from './EnquiryOwnerPicker';

/** The footer of an open or closed enquiry. */
export function EnquiryActions({enquiry}) {
  const {id, status} = enquiry;
  const saveAction = useSaveAction();
  const isConnected = useSelector(selectIsConnected);
  const [isPickingOwner, setIsPickingOwner] = useState(false);
  const [pendingStatus, setPendingStatus] = useState(null);

  async function saveChange(nextStatus, thunk, successMessage) {
    setPendingStatus(nextStatus);
    await saveAction(thunk, successMessage);
    setPendingStatus(null);
  }

  function handleOwnerSelect(owner) {
    saveChange('converted', convertEnquiry(id, owner.id), `Lead assigned to ${owner.name}`);
  }

  function getButtonState(nextStatus) {
    const isLoading = pendingStatus === nextStatus;
    return {isLoading, isDisabled: !isConnected || (pendingStatus !== null && !isLoading)};
  }

  return (
    <>
      {isConnected ? null : (
        <Text variant="secondary" align="center" maxFontSizeMultiplier={1.3}>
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
      <EnquiryOwnerPicker
        enquiry={enquiry}
        isOpen={isPickingOwner}
        onSelect={handleOwnerSelect}
        onClose={() => setIsPickingOwner(false)}
      />
    </>
  );
}
