import {Card, DetailRow, Text} from '../../../design-system';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

const AMOUNT_LABELS = {openValue: 'Open', wonValue: 'Won', lostValue: 'Lost'};

export function OtherCurrenciesCard({report}) {
  const {formatMoney} = useRegionalSettings();

  return (
    <Card title="Other currencies" gap="xs">
      <Text variant="secondary">{`The amounts above include only deals in ${report.currency}.`}</Text>
      {report.otherCurrencies.flatMap(({currency, ...amounts}) =>
        Object.entries(AMOUNT_LABELS).map(([name, label]) => (
          <DetailRow
            key={`${currency} ${name}`}
            label={`${label} in ${currency}`}
            value={formatMoney(amounts[name], currency)}
          />
        )),
      )}
    </Card>
  );
}
