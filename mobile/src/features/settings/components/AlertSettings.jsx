import {useSelector} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {RowGroup, Section, SwitchRow, Text} from '../../../design-system';
import {HandshakeIcon, UserPlusIcon, ZapIcon} from '../../../design-system/icons';
import {selectIsManager} from '../../../sync/sessionSlice';
import {useSaveAction} from '../../forms/useSaveAction';
import {
  saveBackgroundConnection,
  selectIsBackgroundConnectionOn,
} from '../../notifications/backgroundConnection';
import {PermissionBanner} from '../../notifications/components/PermissionBanner';
import {AlertToggleRow} from './AlertToggleRow';

export function AlertSettings() {
  const saveAction = useSaveAction();
  const isAndroid = useAdapters().environment.platform === 'android';
  const isManager = useSelector(selectIsManager);
  const isConnectionOn = useSelector(selectIsBackgroundConnectionOn);

  return (
    <Section title="Alerts">
      <PermissionBanner />
      <RowGroup>
        <AlertToggleRow
          name="notifyNewLeads"
          icon={UserPlusIcon}
          title="New leads"
          subtitle={isManager ? 'Your leads and new enquiries' : 'Leads assigned to you'}
        />
        <AlertToggleRow
          name="notifyDealUpdates"
          icon={HandshakeIcon}
          tone="info"
          title="Deal updates"
          subtitle={isManager ? 'Your deals, wins and losses' : 'Changes by someone else'}
        />
        {isAndroid ? (
          <SwitchRow
            icon={ZapIcon}
            tone="warning"
            title="Instant alerts"
            subtitle="Stays connected in the background. Uses more battery"
            value={isConnectionOn}
            onChange={isOn => saveAction(saveBackgroundConnection(isOn))}
          />
        ) : null}
      </RowGroup>
      {isAndroid ? null : (
        <Text variant="secondary">
          While Sunward is closed, alerts can be late or wait until you open it. Follow-up reminders
          arrive on time.
        </Text>
      )}
    </Section>
  );
}
