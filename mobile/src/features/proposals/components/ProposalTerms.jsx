import {calculateRebate} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {Button, FormDateField, Grid, Row, Section} from '../../../design-system';
import {formatDate} from '../../../utils/formatDate';
import {selectSolarSettings} from '../../estimate/solarSettings';
import {AmountField} from '../../forms/AmountField';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

export function ProposalTerms({form: {control, typedProposal, setFocus, setValue}, currency}) {
  const {formatMoney, formatMoneyInput} = useRegionalSettings();
  const currentTaxPercent =
    useSelector(selectSolarSettings)?.taxPercent ?? typedProposal.taxPercent;
  const estimatedRebate = typedProposal.estimate ? calculateRebate(typedProposal.estimate) : 0;

  const renderSuggestion = (label, name, value) => (
    <Row>
      <Button
        variant="outline"
        size="small"
        label={label}
        onPress={() => setValue(name, value, {shouldDirty: true})}
      />
    </Row>
  );

  return (
    <Section title="Terms">
      <Grid>
        <AmountField
          control={control}
          name="discount"
          label="Discount"
          currency={currency}
          placeholder="0"
          hint="Before tax"
          onNext={() => setFocus('rebate')}
        />
        <AmountField
          control={control}
          name="rebate"
          label="Rebate"
          currency={currency}
          placeholder="0"
          hint="After tax"
        />
      </Grid>
      {estimatedRebate > 0 && typedProposal.rebate === 0
        ? renderSuggestion(
            `Use the estimated rebate of ${formatMoney(estimatedRebate, currency)}`,
            'rebate',
            formatMoneyInput(estimatedRebate, currency),
          )
        : null}
      {currentTaxPercent === typedProposal.taxPercent
        ? null
        : renderSuggestion(
            `Use the current tax rate of ${currentTaxPercent}%`,
            'taxPercent',
            currentTaxPercent,
          )}
      <FormDateField
        control={control}
        name="expiresOn"
        label="Valid until"
        minimumDate={new Date()}
        formatValue={formatDate}
      />
    </Section>
  );
}
