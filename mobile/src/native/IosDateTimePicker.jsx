import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Button, Modal, PlatformColor, ScrollView, StyleSheet, View} from 'react-native';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** The iOS picker is an inline view, so this supplies the dialog, in the system's colours. */
export function IosDateTimePicker({mode, value, minimumDate, onConfirm, onCancel}) {
  // The picker displays minimumDate in place of an earlier value without reporting a change.
  const [date, setDate] = useState(minimumDate && value < minimumDate ? minimumDate : value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View
          accessibilityViewIsModal
          style={[styles.dialog, {backgroundColor: PlatformColor('secondarySystemBackground')}]}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <NativeDateTimePicker
              display="inline"
              mode={mode}
              value={date}
              minimumDate={minimumDate}
              onValueChange={(_event, selectedDate) => setDate(selectedDate)}
            />
          </ScrollView>
          <View style={styles.actions}>
            <Button title="Cancel" onPress={() => onCancel()} />
            <Button title="Done" onPress={() => onConfirm(date)} />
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
  dialog: {maxHeight: '90%', borderRadius: 24, padding: 8},
  content: {alignItems: 'center'},
  actions: {flexDirection: 'row', justifyContent: 'space-between', padding: 8},
});
