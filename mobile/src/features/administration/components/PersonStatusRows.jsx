import {ownsActiveRecords} from '@sunward/domain';
import {useState} from 'react';
import {MenuRow, RowGroup} from '../../../design-system';
import {ArrowRightLeftIcon, UserCheckIcon, UserXIcon} from '../../../design-system/icons';
import {describeActiveRecords} from '../people';
import {useReactivatePersonMutation} from '../peopleApi';
import {useRequestAction} from '../useRequestAction';
import {HandoverSheet} from './HandoverSheet';

export function PersonStatusRows({person}) {
  const [reactivatePerson, isReactivating] = useRequestAction(useReactivatePersonMutation());
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const openHandover = () => setIsHandoverOpen(true);

  return (
    <>
      <RowGroup>
        {person.active ? (
          <MenuRow
            icon={UserXIcon}
            title="Deactivate account"
            subtitle="Stop their access and hand over their work"
            isDestructive
            onPress={openHandover}
          />
        ) : (
          <MenuRow
            icon={UserCheckIcon}
            tone="success"
            title="Reactivate account"
            subtitle="They can sign in again"
            isDisabled={isReactivating}
            onPress={() => reactivatePerson({userId: person.id}, `${person.name} is active again`)}
          />
        )}
        {!person.active && ownsActiveRecords(person) ? (
          <MenuRow
            icon={ArrowRightLeftIcon}
            tone="warning"
            title="Hand over records"
            subtitle={describeActiveRecords(person)}
            onPress={openHandover}
          />
        ) : null}
      </RowGroup>
      <HandoverSheet
        person={person}
        isOpen={isHandoverOpen}
        onClose={() => setIsHandoverOpen(false)}
      />
    </>
  );
}
