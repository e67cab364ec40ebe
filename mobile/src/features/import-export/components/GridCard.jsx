import {StyleSheet} from 'react-native';
import {Card} from '../../../design-system';

/** A compact `Card` that has the height of the tallest card in its row of a `Grid`. */
export function GridCard(cardProps) {
  return <Card padding="compact" style={styles.card} {...cardProps} />;
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
