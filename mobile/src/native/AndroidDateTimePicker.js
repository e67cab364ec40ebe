import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {uses24HourClock} from 'react-native-localize';

/** Android has no combined dialog, so mode "datetime" asks for the date and then the time. */
export function AndroidDateTimePicker({mode, value, minimumDate, onConfirm, onCancel}) {
  const [selectedDay, setSelectedDay] = useState(null);
  const dialogMode = selectedDay ? 'time' : 'date';

  const getDialogOptions = useEffectEvent(() =>
    selectedDay ? {value: selectedDay, is24Hour: uses24HourClock()} : {value, minimumDate},
  );

  const handleResult = useEffectEvent(date => {
    if (!date) onCancel();
    else if (mode === 'datetime' && !selectedDay) setSelectedDay(date);
    // The time dialog has no minimum of its own.
    else onConfirm(minimumDate && date < minimumDate ? minimumDate : date);
  });

  useEffect(() => {
    let isOpen = true;

    function finishPicking(date) {
      if (!isOpen) return;
      isOpen = false;
      handleResult(date);
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: dialogMode,
      onValueChange: (_event, date) => finishPicking(date),
      onDismiss: () => finishPicking(null),
      onError: () => finishPicking(null),
    });

    return () => {
      if (isOpen) DateTimePickerAndroid.dismiss(dialogMode);
      isOpen = false;
    };
  }, [dialogMode]);

  return null;
}
