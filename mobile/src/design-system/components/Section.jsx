import {StyleSheet} from 'react-native';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {spacing} from '../tokens/spacing';
import {Button} from './Button';
import {Text} from './Text';

export function Section({title, actionLabel, onAction, accessory, children}) {
  return (
    <Stack style={styles.section}>
      <Row wrap justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {accessory}
        {actionLabel ? (
          <Button
            variant="text"
            size="medium"
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        ) : null}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: spacing.xs},
  action: {marginVertical: -11},
});
