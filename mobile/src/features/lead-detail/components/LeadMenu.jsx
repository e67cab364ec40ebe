import {getLeadName} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ActionMenuSheet, ConfirmationSheet, IconButton} from '../../../design-system';
import {ArrowRightLeftIcon, EllipsisIcon, TrashIcon} from '../../../design-system/icons';
import {selectIsManager} from '../../../sync/sessionSlice';
import {ReassignSheet} from '../../reassignment/components/ReassignSheet';
import {useLeadDeletion} from '../useLeadDeletion';

export function LeadMenu({lead, onDeleted}) {
  const isManager = useSelector(selectIsManager);
  const [isOpen, setIsOpen] = useState(false);
  const [isReassigning, setIsReassigning] = useState(false);
  const {requestDeletion, confirmationProps} = useLeadDeletion(lead, onDeleted);
  const actions = [
    isManager && {
      icon: ArrowRightLeftIcon,
      label: 'Reassign',
      onPress: () => setIsReassigning(true),
    },
    {icon: TrashIcon, label: 'Delete', isDestructive: true, onPress: requestDeletion},
  ].filter(Boolean);

  return (
    <>
      <IconButton icon={EllipsisIcon} label="More actions" onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        isOpen={isOpen}
        title={getLeadName(lead)}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      <ReassignSheet
        isOpen={isReassigning}
        type="leads"
        records={[lead]}
        subtitle={getLeadName(lead)}
        onClose={() => setIsReassigning(false)}
      />
      <ConfirmationSheet {...confirmationProps} />
    </>
  );
}
