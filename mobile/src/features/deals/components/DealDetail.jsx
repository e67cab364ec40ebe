import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  Grid,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
  useLayout,
} from '../../../design-system';
import {PencilIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {SurveyRow} from '../../survey/SurveyRow';
import {RecordProblemBanner} from '../../sync-status/RecordProblemBanner';
import {SyncBadge} from '../../sync-status/SyncBadge';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {DealActivitySection} from './DealActivitySection';
import {DealFields} from './DealFields';
import {DealHero} from './DealHero';
import {DealLeadSection} from './DealLeadSection';
import {DealMenu} from './DealMenu';
import {DealStageBadge} from './DealStageBadge';
import {NextStageButton} from './NextStageButton';
import {ProposalRow} from './ProposalRow';
import {StageHistory} from './StageHistory';
import {StagePicker} from './StagePicker';
import {StaleBadge} from './StaleBadge';

export function DealDetail({deal}) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const refreshProps = useSyncRefresh();
  const {isTablet} = useLayout();
  const [isPickingStage, setIsPickingStage] = useState(false);
  const openStagePicker = () => setIsPickingStage(true);

  return (
    <Screen
      onBack={navigation.goBack}
      banner={<SyncBanner />}
      actions={
        <>
          <IconButton
            icon={PencilIcon}
            label="Edit deal"
            onPress={() => navigation.navigate(ROUTES.dealForm, {dealId: deal.id})}
          />
          <DealMenu deal={deal} onPickStage={openStagePicker} />
        </>
      }
      footer={<NextStageButton deal={deal} onReopen={openStagePicker} />}
      footerWidth="narrow"
      {...refreshProps}>
      <Stack gap="sm">
        <Text variant="title" role="heading" selectable>
          {deal.title}
        </Text>
        <Row wrap>
          <DealStageBadge deal={deal} onPress={openStagePicker} />
          <StaleBadge deal={deal} now={now} />
          <SyncBadge recordId={deal.id} />
        </Row>
      </Stack>
      {/* A problem with any entry of the lead also holds back this deal's changes. */}
      <RecordProblemBanner recordId={deal.leadId} />
      <Grid columnCount={isTablet ? 2 : 1} gap="lg">
        <Stack>
          <DealHero deal={deal} now={now} />
          <DealFields deal={deal} now={now} />
          <DealLeadSection deal={deal} />
        </Stack>
        <Stack>
          <RowGroup>
            <SurveyRow deal={deal} />
            <ProposalRow deal={deal} />
          </RowGroup>
          <DealActivitySection deal={deal} />
          <StageHistory deal={deal} now={now} />
        </Stack>
      </Grid>
      <StagePicker deal={deal} isOpen={isPickingStage} onClose={() => setIsPickingStage(false)} />
    </Screen>
  );
}
