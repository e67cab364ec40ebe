import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ActionMenuSheet, IconButton} from '../../../design-system';
import {ArrowRightLeftIcon, ChevronsUpDownIcon, EllipsisIcon} from '../../../design-system/icons';
import {selectIsManager} from '../../../sync/sessionSlice';
import {ReassignSheet} from '../../reassignment/components/ReassignSheet';

export function DealMenu({deal, onPickStage}) {
  const isManager = useSelector(selectIsManager);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    {icon: ChevronsUpDownIcon, label: 'Change stage', onPress: onPickStage},
    isManager && {
      icon: ArrowRightLeftIcon,
      label: 'Reassign',
      onPress: () => setOpenSheet('reassign'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton icon={EllipsisIcon} label="More actions" onPress={() => setOpenSheet('menu')} />
      <ActionMenuSheet
        isOpen={openSheet === 'menu'}
        title={deal.title}
        actions={actions}
        onClose={closeSheet}
      />
      <ReassignSheet
        isOpen={openSheet === 'reassign'}
        type="deals"
        records={[deal]}
        subtitle={deal.title}
        onClose={closeSheet}
      />
    </>
  );
}
