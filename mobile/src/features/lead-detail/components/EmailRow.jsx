import {StyleSheet} from 'react-native';
import {DetailRow, Row, Text, useLayout} from '../../../design-system';

// The number of characters that fit on one line of a 320-point window at the default text size.
const MAX_LINE_LENGTH = 30;

/** An email has no spaces to wrap at, so a long one is laid out in parts that wrap whole. */
export function EmailRow({email}) {
  const {fontScale} = useLayout();
  if (email.length * fontScale <= MAX_LINE_LENGTH) {
    return <DetailRow label="Email" value={email} />;
  }
  return (
    <DetailRow label="Email">
      <Row wrap gap="none" accessible aria-label={email} style={styles.parts}>
        {email.split(/(?=[@.-])/).map((part, index) => (
          <Text key={index}>{part}</Text>
        ))}
      </Row>
    </DetailRow>
  );
}

const styles = StyleSheet.create({parts: {flexShrink: 1}});
