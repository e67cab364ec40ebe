import {DetailRow, RowGroup, Section, Text} from '../../../design-system';

export function ProductFacts({product: {description, specs}}) {
  const specEntries = Object.entries(specs);

  return (
    <>
      {description ? <Text color="textSecondary">{description}</Text> : null}
      {specEntries.length > 0 ? (
        <Section title="Specifications">
          <RowGroup>
            {specEntries.map(([name, value]) => (
              <DetailRow key={name} label={name} value={value} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}
