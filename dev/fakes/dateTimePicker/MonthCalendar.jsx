import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfDay} from 'date-fns/endOfDay';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import {isSameDay} from 'date-fns/isSameDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {PickerButton} from './PickerButton.jsx';
import {usePickerColors} from './usePickerColors.js';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CELL_WIDTH = 41;

/** Each day is a button named like "14 March 2027". */
export function MonthCalendar({selectedDay, minimumDate, onSelectDay}) {
  const colors = usePickerColors();
  const [month, setMonth] = useState(() => startOfMonth(selectedDay));

  function renderDay(day) {
    const isSelected = isSameDay(day, selectedDay);
    const isDisabled = Boolean(minimumDate) && endOfDay(day) < minimumDate;

    return (
      <Pressable
        key={day.getDate()}
        role="button"
        aria-label={format(day, 'd MMMM yyyy')}
        disabled={isDisabled}
        onPress={() => onSelectDay(day)}
        style={[
          styles.day,
          isSelected && {backgroundColor: colors.tint},
          isDisabled && styles.disabledDay,
        ]}>
        <Text style={[styles.dayNumber, {color: isSelected ? colors.surface : colors.text}]}>
          {day.getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text style={[styles.title, {color: colors.text}]}>{format(month, 'MMMM yyyy')}</Text>
        <PickerButton
          title="‹"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <PickerButton title="›" label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map(name => (
          <Text key={name} style={[styles.weekday, {color: colors.text}]}>
            {name}
          </Text>
        ))}
        <View style={{width: (getISODay(month) - 1) * CELL_WIDTH}} />
        {eachDayOfInterval({start: month, end: endOfMonth(month)}).map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingLeft: 8, fontFamily: 'PlusJakartaSans-Bold', fontSize: 17},
  grid: {width: CELL_WIDTH * WEEKDAY_NAMES.length, flexDirection: 'row', flexWrap: 'wrap'},
  weekday: {
    width: CELL_WIDTH,
    paddingVertical: 6,
    opacity: 0.6,
    fontFamily: 'PlusJakartaSans-SemiBold',
    fontSize: 12,
    textAlign: 'center',
  },
  day: {
    width: CELL_WIDTH,
    height: CELL_WIDTH,
    borderRadius: CELL_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabledDay: {opacity: 0.3},
  dayNumber: {fontFamily: 'PlusJakartaSans-Medium', fontSize: 16},
});
