import {StyleSheet} from 'react-native';
import {Row} from '../layout/Row';
import {useLayout} from '../theme/useLayout';
import {Text} from './Text';

// The number of characters that fit on one line of a card on the narrowest phone.
const LINE_LENGTH = 30;

/**
 * Wraps a long `email` before its "@" instead of inside a word. It is two texts, because a
 * zero-width space would be copied with the address.
 */
export function EmailText({email, ...textProps}) {
  const {fontScale} = useLayout();
  if (email.length * fontScale <= LINE_LENGTH) return <Text {...textProps}>{email}</Text>;

  const domainIndex = email.lastIndexOf('@');
  return (
    <Row wrap gap="none" accessible aria-label={email} style={styles.parts}>
      <Text {...textProps}>{email.slice(0, domainIndex)}</Text>
      <Text {...textProps}>{email.slice(domainIndex)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({parts: {flexShrink: 1, maxWidth: '100%'}});
