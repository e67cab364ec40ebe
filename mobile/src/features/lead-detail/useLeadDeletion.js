import {canDeleteLead, getLeadName} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {showToast, useLayout} from '../../design-system';
import {selectCurrentUser} from '../../sync/sessionSlice';
import {formatCount} from '../../utils/formatText';
import {useSaveAction} from '../forms/useSaveAction';
import {deleteLead, UNDO_DURATION_MS, undoLeadDeletion} from '../leads/leadChanges';
import {selectLeadDeals} from '../leads/leadSelectors';

// A longer name, or any name on a narrow screen or with large text, wraps the snackbar.
const MAX_TOAST_NAME_LENGTH = 24;

/** Returns `requestDeletion` and the props of the confirmation that a lead with deals needs. */
export function useLeadDeletion(lead, onDeleted) {
  const saveAction = useSaveAction();
  const {isCompact, isLargeText} = useLayout();
  const user = useSelector(selectCurrentUser);
  const deals = useSelector(state => selectLeadDeals(state, lead.id));
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getLeadName(lead);
  const isNameInToast = !isCompact && !isLargeText && name.length <= MAX_TOAST_NAME_LENGTH;

  async function deleteWithUndo() {
    const saved = await saveAction(deleteLead(lead));
    if (!saved) return;
    onDeleted?.();
    showToast({
      message: `${isNameInToast ? name : 'Lead'} deleted`,
      actionLabel: 'Undo',
      onAction: () => saveAction(undoLeadDeletion(saved.result)),
      durationMs: UNDO_DURATION_MS,
    });
  }

  function requestDeletion() {
    if (!canDeleteLead(user, deals)) {
      showToast({
        message: 'Only a manager can delete a lead with a won deal or with someone else’s deal',
        tone: 'warning',
      });
    } else if (deals.length > 0) {
      setIsConfirming(true);
    } else {
      deleteWithUndo();
    }
  }

  return {
    requestDeletion,
    confirmationProps: {
      isOpen: isConfirming,
      title: `Delete ${name}?`,
      message: `This also deletes ${formatCount(deals.length, 'deal')}: ${deals.map(deal => deal.title).join(', ')}.`,
      confirmLabel: 'Delete lead and deals',
      isDestructive: true,
      onConfirm: deleteWithUndo,
      onClose: () => setIsConfirming(false),
    },
  };
}
