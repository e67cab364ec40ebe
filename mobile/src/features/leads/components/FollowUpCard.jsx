import {isFollowUpOverdue} from '@sunward/domain';
import {useState} from 'react';
import {Banner, Button} from '../../../design-system';
import {
  AlarmClockIcon,
  CalendarClockIcon,
  CalendarPlusIcon,
  CheckIcon,
} from '../../../design-system/icons';
import {formatDateTime} from '../../../utils/formatDate';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {useSaveAction} from '../../forms/useSaveAction';
import {listNextFollowUpChoices, listSnoozeChoices} from '../followUpChoices';
import {updateLead} from '../leadChanges';
import {FollowUpTimeSheet} from './FollowUpTimeSheet';

/** A lead's next follow-up, with Snooze and Done, or the offer to set one. */
export function FollowUpCard({lead}) {
  const now = useCurrentTime();
  const saveAction = useSaveAction();
  const [openSheet, setOpenSheet] = useState(null);
  const {nextFollowUpAt} = lead;
  const isOverdue = isFollowUpOverdue(nextFollowUpAt, now);
  const closeSheet = () => setOpenSheet(null);

  function saveFollowUp(time) {
    return saveAction(
      updateLead(lead, {nextFollowUpAt: time}),
      time && `Follow-up set for ${formatDateTime(time)}`,
    );
  }

  async function handleDone() {
    if (await saveFollowUp(null)) setOpenSheet('next');
  }

  return (
    <>
      {nextFollowUpAt ? (
        <Banner
          tone={isOverdue ? 'error' : 'primary'}
          icon={isOverdue ? AlarmClockIcon : CalendarClockIcon}
          title={isOverdue ? 'Follow-up overdue' : 'Next follow-up'}
          message={formatDateTime(nextFollowUpAt, now)}
          actions={
            <>
              <Button
                variant="surface"
                size="small"
                label="Snooze"
                onPress={() => setOpenSheet('snooze')}
              />
              <Button variant="surface" size="small" label="Done" onPress={handleDone} />
            </>
          }
        />
      ) : (
        <Banner
          tone="neutral"
          icon={CalendarPlusIcon}
          title="No follow-up planned"
          actionLabel="Set follow-up"
          onAction={() => setOpenSheet('next')}
        />
      )}
      <FollowUpTimeSheet
        isOpen={openSheet === 'snooze'}
        title="Snooze for"
        choices={listSnoozeChoices(nextFollowUpAt, now)}
        onSelect={saveFollowUp}
        onClose={closeSheet}
      />
      <FollowUpTimeSheet
        isOpen={openSheet === 'next'}
        title="When do you follow up next?"
        choices={listNextFollowUpChoices(now)}
        extraActions={[
          {icon: CheckIcon, tone: 'neutral', label: 'No follow-up needed', onPress: closeSheet},
        ]}
        onSelect={saveFollowUp}
        onClose={closeSheet}
      />
    </>
  );
}
