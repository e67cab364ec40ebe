import {DEAL_STAGE_LABELS} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Card, Section, TimelineItem} from '../../../design-system';
import {FlagIcon} from '../../../design-system/icons';
import {formatShortDateTime} from '../../../utils/formatDate';
import {joinDetails} from '../../../utils/formatText';
import {selectUserName} from '../../team/teamSelectors';
import {selectStageChanges} from '../dealSelectors';
import {STAGE_APPEARANCE} from '../stageAppearance';

function StageChangeItem({stageChange: {from, to, byUserId, at}, now}) {
  const userName = useSelector(state => selectUserName(state, byUserId));
  return (
    <TimelineItem
      {...STAGE_APPEARANCE[to]}
      title={DEAL_STAGE_LABELS[to]}
      time={formatShortDateTime(at, now)}
      description={joinDetails(`From ${DEAL_STAGE_LABELS[from]}`, userName)}
    />
  );
}

export function StageHistory({deal, now}) {
  const stageChanges = useSelector(state => selectStageChanges(state, deal.id));

  return (
    <Section title="Stage history">
      <Card gap="none">
        {stageChanges.map(stageChange => (
          <StageChangeItem key={stageChange.id} stageChange={stageChange} now={now} />
        ))}
        <TimelineItem
          icon={FlagIcon}
          tone="neutral"
          title="Deal created"
          time={formatShortDateTime(deal.createdAt, now)}
          description="Converted from the lead"
          isLast
        />
      </Card>
    </Section>
  );
}
