import {getLeadName} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Card, EmptyState, FormScreen, Screen} from '../../../design-system';
import {CalculatorIcon, SunIcon} from '../../../design-system/icons';
import {selectRecord} from '../../../sync/recordSelectors';
import {selectOrganization} from '../../organization/organization';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {AssumptionFields} from '../components/AssumptionFields';
import {EstimateAction} from '../components/EstimateAction';
import {EstimateResult} from '../components/EstimateResult';
import {HouseholdFields} from '../components/HouseholdFields';
import {selectHasSolarRegion} from '../solarSettings';
import {useEstimateForm} from '../useEstimateForm';

const TITLE = 'Savings estimate';

function MissingResult({hasErrors}) {
  return (
    <Card>
      <EmptyState
        isCompact
        icon={SunIcon}
        tone="warning"
        title={hasErrors ? 'Check the marked fields' : 'Start with a power bill'}
        message={
          hasErrors
            ? 'The estimate returns as soon as every figure is valid.'
            : 'Enter a bill or the yearly usage to see a system size, savings and payback.'
        }
      />
    </Card>
  );
}

function EstimateCalculator({lead, deal, onBack}) {
  const savedEstimate = useSelector(state => selectRecord(state, 'proposals', deal?.id)?.estimate);
  const form = useEstimateForm({savedEstimate, systemSizeKw: lead?.systemSizeKw});
  const {estimate, fieldErrors} = form;

  return (
    <FormScreen
      title={TITLE}
      subtitle={deal?.title ?? (lead && getLeadName(lead))}
      onBack={onBack}
      footer={<EstimateAction estimate={estimate} lead={lead} deal={deal} />}>
      <HouseholdFields form={form} />
      {estimate ? (
        <EstimateResult estimate={estimate} />
      ) : (
        <MissingResult hasErrors={Object.keys(fieldErrors).length > 0} />
      )}
      <AssumptionFields form={form} />
    </FormScreen>
  );
}

export function SavingsEstimateScreen({navigation, route}) {
  const {leadId, dealId} = route.params ?? {};
  const deal = useSelector(state => selectRecord(state, 'deals', dealId));
  const lead = useSelector(state => selectRecord(state, 'leads', leadId ?? deal?.leadId));
  const hasRegion = useSelector(selectHasSolarRegion);
  const {currency} = useSelector(selectOrganization);

  if ((dealId && !deal) || (leadId && !lead)) {
    return <RecordNotAvailable onBack={navigation.goBack} />;
  }
  if (!hasRegion || !currency) {
    return (
      <Screen title={TITLE} width="narrow" onBack={navigation.goBack}>
        <EmptyState
          icon={CalculatorIcon}
          title="Estimates are not available yet"
          message="They appear once an administrator has added a solar region."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  return <EstimateCalculator lead={lead} deal={deal} onBack={navigation.goBack} />;
}
