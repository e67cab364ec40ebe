import {StyleSheet} from 'react-native';
import {Stack} from './Stack';

export function Row({gap = 'sm', align = 'center', wrap = false, style, ...stackProps}) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
