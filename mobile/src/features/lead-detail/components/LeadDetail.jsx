import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, IconButton, Screen, Section} from '../../../design-system';
import {HandshakeIcon, PencilIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {NewActivitySheet} from '../../activities/components/NewActivitySheet';
import {CardPhotoSection} from '../../card-scan/components/CardPhotoSection';
import {LeadDealsSection} from '../../deals/components/LeadDealsSection';
import {EstimateMenuRow} from '../../estimate/EstimateMenuRow';
import {FollowUpCard} from '../../leads/components/FollowUpCard';
import {RecordProblemBanner} from '../../sync-status/RecordProblemBanner';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {LeadActionTiles} from './LeadActionTiles';
import {LeadFields} from './LeadFields';
import {LeadHeading} from './LeadHeading';
import {LeadMenu} from './LeadMenu';
import {LeadTimeline} from './LeadTimeline';

/** A lead's page. Without `onBack` it is the detail pane beside a tablet's list. */
export function LeadDetail({lead, onBack}) {
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const [isLoggingActivity, setIsLoggingActivity] = useState(false);
  const leadId = lead.id;
  const isConverted = lead.status === 'converted';

  return (
    <Screen
      width="narrow"
      onBack={onBack}
      banner={onBack ? <SyncBanner /> : null}
      actions={
        <>
          <IconButton
            icon={PencilIcon}
            label="Edit lead"
            onPress={() => navigation.navigate(ROUTES.leadForm, {leadId})}
          />
          <LeadMenu lead={lead} onDeleted={onBack} />
        </>
      }
      footer={
        <Button
          variant={isConverted ? 'tonal' : 'primary'}
          icon={HandshakeIcon}
          label={isConverted ? 'Add another deal' : 'Convert to deal'}
          onPress={() => navigation.navigate(ROUTES.dealForm, {leadId})}
        />
      }
      {...refreshProps}>
      <LeadHeading lead={lead} />
      <RecordProblemBanner recordId={leadId} />
      <LeadActionTiles lead={lead} onLogActivity={() => setIsLoggingActivity(true)} />
      <FollowUpCard lead={lead} />
      <LeadFields lead={lead} />
      <EstimateMenuRow lead={lead} />
      <LeadDealsSection lead={lead} />
      <Section title="Activity">
        <LeadTimeline lead={lead} />
      </Section>
      <CardPhotoSection lead={lead} />
      <NewActivitySheet
        parent={{type: 'lead', id: leadId, leadId}}
        isOpen={isLoggingActivity}
        onClose={() => setIsLoggingActivity(false)}
      />
    </Screen>
  );
}
