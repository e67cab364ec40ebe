import {useNavigation} from '@react-navigation/native';
import {calculateProposalTotals} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {MenuRow} from '../../../design-system';
import {FileTextIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectRecord} from '../../../sync/recordSelectors';
import {describeExpiry} from '../../../utils/describeExpiry';
import {joinDetails} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

export function ProposalRow({deal}) {
  const navigation = useNavigation();
  const {formatMoney} = useRegionalSettings();
  const proposal = useSelector(state => selectRecord(state, 'proposals', deal.id));

  function describeProposal() {
    if (!proposal) return 'Not started';
    if (proposal.lines.length === 0) return 'No items yet';
    const {total} = calculateProposalTotals(proposal);
    return joinDetails(formatMoney(total, deal.currency), describeExpiry(proposal));
  }

  return (
    <MenuRow
      icon={FileTextIcon}
      tone="primary"
      title="Proposal"
      subtitle={describeProposal()}
      onPress={() => navigation.navigate(ROUTES.proposal, {dealId: deal.id})}
    />
  );
}
