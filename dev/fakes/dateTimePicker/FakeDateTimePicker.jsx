import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {Modal, StyleSheet, Text, TextInput, View} from 'react-native';
import {MonthCalendar} from './MonthCalendar.jsx';
import {PickerButton} from './PickerButton.jsx';
import {usePickerColors} from './usePickerColors.js';

const TIME_FORMAT = 'HH:mm';

/** A calendar dialog with a 24-hour "Time" field, "Cancel" and "OK". */
export function FakeDateTimePicker({mode, value, minimumDate, onConfirm, onCancel}) {
  const colors = usePickerColors();
  const [day, setDay] = useState(value);
  const [timeText, setTimeText] = useState(() => format(value, TIME_FORMAT));
  const selectedDate = parse(timeText, TIME_FORMAT, day);

  return (
    <Modal transparent visible onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View testID="date-time-picker" style={[styles.dialog, {backgroundColor: colors.surface}]}>
          <MonthCalendar selectedDay={day} minimumDate={minimumDate} onSelectDay={setDay} />
          {mode === 'datetime' ? (
            <View style={styles.timeRow}>
              <Text style={[styles.text, {color: colors.text}]}>Time</Text>
              <TextInput
                aria-label="Time"
                value={timeText}
                onChangeText={setTimeText}
                style={[
                  styles.text,
                  styles.timeInput,
                  {color: colors.text, backgroundColor: colors.field},
                ]}
              />
            </View>
          ) : null}
          <View style={styles.actions}>
            <PickerButton title="Cancel" onPress={onCancel} />
            <PickerButton
              title="OK"
              isDisabled={!isValid(selectedDate)}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  dialog: {padding: 12, borderRadius: 22},
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
  },
  text: {fontFamily: 'PlusJakartaSans-SemiBold', fontSize: 16},
  timeInput: {width: 84, height: 38, borderRadius: 9, textAlign: 'center'},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
});
