import {Pressable, StyleSheet, Text} from 'react-native';
import {usePickerColors} from './usePickerColors.js';

export function PickerButton({title, label = title, isDisabled = false, onPress}) {
  const colors = usePickerColors();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}>
      <Text style={[styles.title, {color: colors.tint}]}>{title}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 44, height: 44, paddingHorizontal: 12, justifyContent: 'center'},
  disabled: {opacity: 0.35},
  title: {fontFamily: 'PlusJakartaSans-SemiBold', fontSize: 16, textAlign: 'center'},
});
