import {
  DEFAULT_DEGRADATION_PERCENT,
  DEFAULT_SELF_CONSUMPTION_PERCENT,
  FieldValidationError,
  parseEstimateForm,
  projectSavings,
} from '@sunward/domain';
import {useForm, useWatch} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {logError} from '../../utils/logError';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {selectDefaultRegion, selectSolarSettings, storeDefaultRegion} from './solarSettings';
import {formatPriceInputs, formatRegionInputs} from './typedValues';

// These start blank, so a blank one is a question that is still open, not an error.
const QUESTION_NAMES = ['billAmount', 'annualUsageKwh'];

function buildDefaultValues({settings, region, systemSizeKw, savedEstimate}, regionalSettings) {
  const {formatDecimalInput} = regionalSettings;
  const assumptions = savedEstimate ?? {
    ...settings,
    ...region,
    regionName: region.name,
    systemSizeKw: systemSizeKw || null,
    selfConsumptionPercent: DEFAULT_SELF_CONSUMPTION_PERCENT,
    degradationPercent: DEFAULT_DEGRADATION_PERCENT,
  };
  return {
    regionName: assumptions.regionName,
    usageSource: savedEstimate ? 'annualUsage' : 'quarterlyBill',
    billAmount: '',
    annualUsageKwh: formatDecimalInput(assumptions.annualUsageKwh),
    systemSizeKw: formatDecimalInput(assumptions.systemSizeKw),
    selfConsumptionPercent: formatDecimalInput(assumptions.selfConsumptionPercent),
    degradationPercent: formatDecimalInput(assumptions.degradationPercent),
    ...formatRegionInputs(assumptions, regionalSettings),
    ...formatPriceInputs(assumptions, regionalSettings),
  };
}

function evaluateValues(typedValues, validationContext) {
  try {
    const parsedForm = parseEstimateForm(typedValues, validationContext);
    const estimate = {...parsedForm, projection: projectSavings(parsedForm.assumptions)};
    return {estimate, fieldErrors: {}};
  } catch (error) {
    if (!(error instanceof FieldValidationError)) throw error;
    const shownErrors = Object.entries(error.fieldErrors).filter(
      ([name]) => typedValues[name] !== '' || !QUESTION_NAMES.includes(name),
    );
    return {estimate: null, fieldErrors: Object.fromEntries(shownErrors)};
  }
}

/**
 * Returns the estimate form, which recomputes on each keystroke, with these additions:
 * `typedValues`, `fieldErrors`, `regions`, `selectRegion(name)`, and `estimate`, which is
 * `{assumptions, suggestedSizeKw, projection}` or null while an input is missing or invalid.
 */
export function useEstimateForm({savedEstimate, systemSizeKw}) {
  const dispatch = useDispatch();
  const regionalSettings = useRegionalSettings();
  const settings = useSelector(selectSolarSettings);
  const defaultRegion = useSelector(selectDefaultRegion);
  const form = useForm({
    defaultValues: buildDefaultValues(
      {settings, region: defaultRegion, systemSizeKw, savedEstimate},
      regionalSettings,
    ),
  });
  const typedValues = useWatch({control: form.control});

  function selectRegion(regionName) {
    const region = settings.regions.find(({name}) => name === regionName);
    const values = {regionName, ...formatRegionInputs(region, regionalSettings)};
    Object.entries(values).forEach(([name, value]) => form.setValue(name, value));
    dispatch(storeDefaultRegion(regionName)).catch(error => logError('store the region', error));
  }

  return {
    ...form,
    ...evaluateValues(typedValues, regionalSettings.validationContext),
    typedValues,
    regions: settings.regions,
    selectRegion,
  };
}
