import {StyleSheet} from 'react-native';
import {IconTile, Stack, Text} from '../../../design-system';
import {useRequestProgress} from '../useRequestProgress';

export function RequestStatus({request}) {
  const {title, message, tone, icon} = useRequestProgress(request);

  return (
    <Stack align="center" padding="md">
      <IconTile icon={icon} tone={tone} size={68} />
      <Stack gap="xs" accessible role="status" aria-live="polite" style={styles.text}>
        <Text variant="titleSmall" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({text: {width: '100%', maxWidth: 400}});
