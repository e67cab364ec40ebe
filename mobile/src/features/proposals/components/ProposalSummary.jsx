import {calculateProposalTotals, listProposalTotalRows} from '@sunward/domain';
import {Button, HeroCard, HeroFigure, Row, Stack, Text} from '../../../design-system';
import {describeExpiry} from '../../../utils/describeExpiry';
import {updateDeal} from '../../deals/dealChanges';
import {useSaveAction} from '../../forms/useSaveAction';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

/** The total of `typedProposal` with its parts. Once saved, it can become the value of `deal`. */
export function ProposalSummary({deal, typedProposal, isSaved}) {
  const saveAction = useSaveAction();
  const {formatMoney} = useRegionalSettings();
  const {total} = calculateProposalTotals(typedProposal);

  const breakdown = (
    <Stack gap="xs">
      {listProposalTotalRows(typedProposal).map(({label, amount}) => (
        <Row key={label} wrap justify="space-between">
          <Text variant="secondary" color="onHeroSecondary">
            {label}
          </Text>
          <Text variant="label" color="onHero">
            {formatMoney(amount, deal.currency)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
  const footer = (
    <Stack>
      {breakdown}
      {isSaved && total !== deal.value ? (
        <Row>
          <Button
            variant="accent"
            size="small"
            label="Set as deal value"
            onPress={() => saveAction(updateDeal(deal, {value: total}), 'Deal value updated')}
          />
        </Row>
      ) : null}
    </Stack>
  );

  return (
    <HeroCard footer={footer}>
      <Text variant="secondary" color="onHeroSecondary">
        Total
      </Text>
      <HeroFigure>{formatMoney(total, deal.currency)}</HeroFigure>
      <Text variant="secondary" color="onHeroSecondary">
        {describeExpiry(typedProposal)}
      </Text>
    </HeroCard>
  );
}
