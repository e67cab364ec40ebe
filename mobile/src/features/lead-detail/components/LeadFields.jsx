import {useSelector} from 'react-redux';
import {Card, DetailRow, MenuRow, RowGroup, Text} from '../../../design-system';
import {NavigationIcon} from '../../../design-system/icons';
import {selectIsManager} from '../../../sync/sessionSlice';
import {formatSystemSize} from '../../../utils/formatText';
import {useContactActions} from '../../contact/useContactActions';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {selectUserName} from '../../team/teamSelectors';

export function LeadFields({lead}) {
  const {formatPhone} = useRegionalSettings();
  const {openDirections} = useContactActions();
  const ownerName = useSelector(state =>
    selectIsManager(state) ? selectUserName(state, lead.ownerId) : null,
  );
  const fullAddress = `${lead.address} ${lead.postcode ?? ''}`.trim();
  const values = {
    Phone: lead.phone && formatPhone(lead.phone),
    Email: lead.email,
    'System size': formatSystemSize(lead.systemSizeKw),
    Postcode: lead.address ? null : lead.postcode,
    Owner: ownerName,
  };

  return (
    <>
      <RowGroup>
        {Object.entries(values).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
        {lead.address ? (
          <MenuRow
            icon={NavigationIcon}
            title="Directions"
            subtitle={fullAddress}
            onPress={() => openDirections(fullAddress)}
          />
        ) : null}
      </RowGroup>
      {lead.notes ? (
        <Card gap="xs">
          <Text variant="secondary">Notes</Text>
          <Text selectable>{lead.notes}</Text>
        </Card>
      ) : null}
    </>
  );
}
