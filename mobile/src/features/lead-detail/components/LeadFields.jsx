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
  const systemSize = formatSystemSize(lead.systemSizeKw);
  const fullAddress = `${lead.address} ${lead.postcode ?? ''}`.trim();

  return (
    <>
      <RowGroup>
        {lead.phone ? <DetailRow label="Phone" value={formatPhone(lead.phone)} /> : null}
        {lead.email ? <DetailRow label="Email" value={lead.email} /> : null}
        {systemSize ? <DetailRow label="System size" value={systemSize} /> : null}
        {lead.postcode && !lead.address ? (
          <DetailRow label="Postcode" value={lead.postcode} />
        ) : null}
        {ownerName ? <DetailRow label="Owner" value={ownerName} /> : null}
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
