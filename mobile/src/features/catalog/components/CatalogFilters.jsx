import {Chip, ChipRow, SearchField} from '../../../design-system';

/** `filters` is `{query, category}`, where a null category means all. */
export function CatalogFilters({categories, filters, onChange}) {
  return (
    <>
      <SearchField
        placeholder="Search products"
        value={filters.query}
        onChangeText={query => onChange({...filters, query})}
      />
      {categories.length > 1 ? (
        <ChipRow>
          <Chip
            label="All"
            isSelected={filters.category === null}
            onPress={() => onChange({...filters, category: null})}
          />
          {categories.map(category => (
            <Chip
              key={category}
              label={category}
              isSelected={filters.category === category}
              onPress={() => onChange({...filters, category})}
            />
          ))}
        </ChipRow>
      ) : null}
    </>
  );
}
