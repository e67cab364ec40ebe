import {useState} from 'react';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {ActionMenuSheet} from '../../../design-system';
import {CalendarPlusIcon, ClockIcon} from '../../../design-system/icons';
import {formatDateTime} from '../../../utils/formatDate';

/** Offers `choices` and a date picker, and calls `onSelect` with an ISO time. */
export function FollowUpTimeSheet({choices, extraActions = [], onSelect, ...sheetProps}) {
  const {DateTimePicker} = useAdapters();
  const [pickerDate, setPickerDate] = useState(null);
  const actions = [
    ...choices.map(({label, time}) => ({
      icon: ClockIcon,
      label,
      value: formatDateTime(time),
      onPress: () => onSelect(time),
    })),
    {
      icon: CalendarPlusIcon,
      label: 'Pick a date and time',
      onPress: () => setPickerDate(new Date(choices[0].time)),
    },
    ...extraActions,
  ];

  function handleConfirm(date) {
    setPickerDate(null);
    onSelect(date.toISOString());
  }

  return (
    <>
      <ActionMenuSheet actions={actions} {...sheetProps} />
      {pickerDate ? (
        <DateTimePicker
          mode="datetime"
          value={pickerDate}
          minimumDate={new Date()}
          onConfirm={handleConfirm}
          onCancel={() => setPickerDate(null)}
        />
      ) : null}
    </>
  );
}
