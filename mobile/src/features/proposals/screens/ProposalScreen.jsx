import {useSelector} from 'react-redux';
import {Banner, Button, FormScreen} from '../../../design-system';
import {ShareIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {selectProposal} from '../../../sync/proposalRecords';
import {DealRecordBanner} from '../../forms/DealRecordBanner';
import {LiveFormNotices} from '../../forms/LiveFormNotices';
import {useRetainedRecord} from '../../forms/useRetainedRecord';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {ProposalEstimate} from '../components/ProposalEstimate';
import {ProposalLines} from '../components/ProposalLines';
import {ProposalSummary} from '../components/ProposalSummary';
import {ProposalTerms} from '../components/ProposalTerms';
import {useProposalForm} from '../useProposalForm';

function ProposalEditor({deal, isDealRemoved, navigation}) {
  const proposal = useSelector(state => selectProposal(state, deal.id));
  const form = useProposalForm(deal, proposal);
  const {typedProposal, hasUnsavedChanges} = form;
  const hasLines = typedProposal.lines.length > 0;
  // Product prices and solar settings are in the organisation's currency.
  const canUseDefaultPrices = useRegionalSettings().currency === deal.currency;

  if (isDealRemoved && !hasUnsavedChanges) return <RecordNotAvailable onBack={navigation.goBack} />;

  const footer = hasUnsavedChanges ? (
    <Button label="Save proposal" isLoading={form.isSubmitting} onPress={form.submit} />
  ) : (
    <Button
      icon={ShareIcon}
      label="Preview and share"
      isDisabled={!hasLines}
      onPress={() => navigation.navigate(ROUTES.proposalPreview, {dealId: deal.id})}
    />
  );

  return (
    <FormScreen
      title="Proposal"
      subtitle={deal.title}
      onBack={navigation.goBack}
      banner={<DealRecordBanner form={form} isDealRemoved={isDealRemoved} />}
      footer={footer}>
      <LiveFormNotices form={form} recordId={deal.id} />
      {canUseDefaultPrices ? null : (
        <Banner
          title={`This deal is in ${deal.currency}`}
          message="Catalog prices and new estimates use another currency, so enter each price yourself."
        />
      )}
      {hasLines ? (
        <ProposalSummary deal={deal} typedProposal={typedProposal} isSaved={!hasUnsavedChanges} />
      ) : null}
      <ProposalEstimate
        deal={deal}
        proposal={proposal}
        typedProposal={typedProposal}
        canUseDefaultPrices={canUseDefaultPrices}
      />
      <ProposalLines
        control={form.control}
        currency={deal.currency}
        canUseDefaultPrices={canUseDefaultPrices}
      />
      <ProposalTerms form={form} currency={deal.currency} />
    </FormScreen>
  );
}

export function ProposalScreen({navigation, route}) {
  const {record: deal, isRemoved} = useRetainedRecord('deals', route.params.dealId);

  if (!deal) return <RecordNotAvailable onBack={navigation.goBack} />;
  return (
    <ProposalEditor key={deal.id} deal={deal} isDealRemoved={isRemoved} navigation={navigation} />
  );
}
