import {useNavigation} from '@react-navigation/native';
import {DEAL_STAGE_LABELS} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {MenuRow, RowGroup, Section} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {joinDetails} from '../../../utils/formatText';
import {selectLeadDeals} from '../../leads/leadSelectors';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {compareDeals} from '../dealSelectors';
import {STAGE_APPEARANCE} from '../stageAppearance';

/** The deals of `lead`, or nothing when it has none. */
export function LeadDealsSection({lead}) {
  const navigation = useNavigation();
  const {formatMoney} = useRegionalSettings();
  const deals = useSelector(state => selectLeadDeals(state, lead.id));
  if (deals.length === 0) return null;

  return (
    <Section title="Deals">
      <RowGroup>
        {[...deals].sort(compareDeals).map(deal => (
          <MenuRow
            key={deal.id}
            {...STAGE_APPEARANCE[deal.stage]}
            title={deal.title}
            subtitle={joinDetails(
              DEAL_STAGE_LABELS[deal.stage],
              formatMoney(deal.value, deal.currency),
            )}
            onPress={() => navigation.navigate(ROUTES.dealDetail, {dealId: deal.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
