import {DetailRow, RowGroup, Section, Text, useLayout} from '../../../design-system';

// A phone's header has two lines, and truncates a name that is much longer than this.
const MAX_HEADER_NAME_LENGTH = 32;

export function ProductFacts({product: {name, description, specs}}) {
  const {isTablet} = useLayout();
  const isNameTruncated = !isTablet && name.length > MAX_HEADER_NAME_LENGTH;
  const specEntries = Object.entries(specs);

  return (
    <>
      {isNameTruncated ? <Text variant="heading">{name}</Text> : null}
      {description ? <Text color="textSecondary">{description}</Text> : null}
      {specEntries.length > 0 ? (
        <Section title="Specifications">
          <RowGroup>
            {specEntries.map(([label, value]) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}
