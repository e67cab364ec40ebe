import {useSelector} from 'react-redux';
import {Button, InlineIcon, Row, Stack, Text} from '../../../design-system';
import {ShieldCheckIcon} from '../../../design-system/icons';
import {useContactActions} from '../../contact/useContactActions';
import {selectOrganization} from '../../organization/organization';

export function PrivacyNote() {
  const {privacyUrl} = useSelector(selectOrganization);
  const {openLink} = useContactActions();

  return (
    <Row align="flex-start">
      <InlineIcon icon={ShieldCheckIcon} size={18} />
      <Stack gap="none" align="flex-start" flex={1}>
        <Text variant="secondary">We use your details to follow up on this request.</Text>
        {privacyUrl ? (
          <Button
            variant="text"
            size="small"
            label="Privacy policy"
            onPress={() => openLink(privacyUrl)}
          />
        ) : null}
      </Stack>
    </Row>
  );
}
