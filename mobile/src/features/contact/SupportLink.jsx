import {Button, Row, Text} from '../../design-system';
import {useContactSupport} from './useContactSupport';

export function SupportLink({prompt}) {
  const contactSupport = useContactSupport();
  if (!contactSupport)
    return <Text variant="secondary" align="center">{`${prompt} Ask your administrator.`}</Text>;
  return (
    <Row wrap justify="center" gap="xs">
      <Text variant="secondary">{prompt}</Text>
      <Button variant="text" size="small" label="Contact support" onPress={contactSupport} />
    </Row>
  );
}
