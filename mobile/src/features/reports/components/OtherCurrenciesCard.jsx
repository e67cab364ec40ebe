import {Card, DetailRow, Text} from '../../../design-system';
import {joinDetails} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';

export function OtherCurrenciesCard({report}) {
  const {formatMoney} = useRegionalSettings();

  return (
    <Card title="Other currencies" gap="xs">
      <Text variant="secondary">{`The amounts above include only deals in ${report.currency}.`}</Text>
      {report.otherCurrencies.map(({currency, openValue, wonValue, lostValue}) => (
        <DetailRow
          key={currency}
          label={currency}
          value={joinDetails(
            `${formatMoney(openValue, currency)} open`,
            `${formatMoney(wonValue, currency)} won`,
            `${formatMoney(lostValue, currency)} lost`,
          )}
        />
      ))}
    </Card>
  );
}
