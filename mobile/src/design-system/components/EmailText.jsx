import {StyleSheet} from 'react-native';
import {Row} from '../layout/Row';
import {useLayout} from '../theme/useLayout';
import {Text} from './Text';

// The number of characters that fit on one line of a card on the narrowest phone.
const LINE_LENGTH = 30;

/** Splits `email` before its "@", and a half that is longer than `maxLength` before its dots. */
function splitEmail(email, maxLength) {
  return email
    .split(/(?=@)/)
    .flatMap(half => (half.length > maxLength ? half.split(/(?=\.)/) : half));
}

/**
 * Wraps a long `email` at its punctuation instead of inside a word. The parts are separate texts,
 * because a zero-width space would be copied with the address.
 */
export function EmailText({email, ...textProps}) {
  const maxLength = LINE_LENGTH / useLayout().fontScale;
  if (email.length <= maxLength) return <Text {...textProps}>{email}</Text>;

  return (
    <Row wrap gap="none" accessible aria-label={email} style={styles.parts}>
      {splitEmail(email, maxLength).map((part, index) => (
        <Text key={index} {...textProps}>
          {part}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({parts: {flexShrink: 1, maxWidth: '100%'}});
