import {useSelector} from 'react-redux';
import {Button, Icon, Row, Text} from '../../../design-system';
import {ShieldCheckIcon} from '../../../design-system/icons';
import {useContactActions} from '../../contact/useContactActions';
import {selectOrganization} from '../../organization/organization';

export function PrivacyNote() {
  const {privacyUrl} = useSelector(selectOrganization);
  const {openLink} = useContactActions();

  return (
    <Row wrap justify="space-between">
      <Row>
        <Icon icon={ShieldCheckIcon} size={18} />
        <Text variant="secondary">We use your details to follow up on this request.</Text>
      </Row>
      {privacyUrl ? (
        <Button
          variant="text"
          size="small"
          label="Privacy policy"
          onPress={() => openLink(privacyUrl)}
        />
      ) : null}
    </Row>
  );
}
