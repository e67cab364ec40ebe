import {useSelector} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {Button, Card, Sheet, showToast, Text} from '../../../design-system';
import {ShareIcon} from '../../../design-system/icons';
import {formatDateTime} from '../../../utils/formatDate';
import {selectOrganization} from '../../organization/organization';

/** Shows `passwordCode`, `{code, expiresAt}`, which the server cannot show again. */
export function PasswordCodeSheet({person, passwordCode, isOpen, onClose}) {
  const {share} = useAdapters();
  const organization = useSelector(selectOrganization);
  if (!passwordCode) return null;
  const steps = `In Sunward, tap Sign in, then “Set or reset your password”, and enter ${person.email} with the code.`;

  async function shareCode() {
    try {
      await share.shareText(`Your ${organization.name} code: ${passwordCode.code}\n${steps}`);
    } catch {
      showToast({message: 'Could not share. Press and hold the code to copy it.', tone: 'error'});
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Password code"
      subtitle={`For ${person.name}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Send the code" icon={ShareIcon} onPress={shareCode} />
          <Button variant="outline" label="Done" onPress={onClose} />
        </>
      }>
      <Card padding="large" gap="xs">
        <Text variant="figure" color="primary" align="center" selectable testID="password-code">
          {passwordCode.code}
        </Text>
        <Text variant="secondary" align="center">
          {`Expires ${formatDateTime(passwordCode.expiresAt)}`}
        </Text>
      </Card>
      <Text color="textSecondary">{steps}</Text>
      <Text variant="secondary">It works once, and you cannot see it again later.</Text>
    </Sheet>
  );
}
