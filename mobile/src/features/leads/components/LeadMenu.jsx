import {getLeadName} from '@sunward/domain';
import {useState} from 'react';
import {ActionMenuSheet, ConfirmationSheet, IconButton} from '../../../design-system';
import {EllipsisIcon, TrashIcon} from '../../../design-system/icons';
import {useLeadDeletion} from '../useLeadDeletion';

export function LeadMenu({lead, onDeleted}) {
  const [isOpen, setIsOpen] = useState(false);
  const {requestDeletion, confirmationProps} = useLeadDeletion(lead, onDeleted);
  const actions = [
    {icon: TrashIcon, label: 'Delete', isDestructive: true, onPress: requestDeletion},
  ];

  return (
    <>
      <IconButton icon={EllipsisIcon} label="More actions" onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        isOpen={isOpen}
        title={getLeadName(lead)}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      <ConfirmationSheet {...confirmationProps} />
    </>
  );
}
