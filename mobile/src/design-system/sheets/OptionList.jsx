import {useState} from 'react';
import {EmptyState} from '../components/EmptyState';
import {OptionRow} from '../components/OptionRow';
import {Text} from '../components/Text';
import {SearchField} from '../fields/SearchField';
import {SearchXIcon} from '../icons';
import {Stack} from '../layout/Stack';

// The rows are not virtualised, so a longer list is narrowed by searching.
const MAX_VISIBLE_OPTIONS = 60;

function filterOptions(options, query) {
  const searchText = query.trim().toLowerCase();
  return options.filter(({label, description}) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(searchText),
  );
}

export function OptionList({options, value, isSearchable, onSelect}) {
  const [query, setQuery] = useState('');
  const matches = filterOptions(options, query);
  const hiddenCount = matches.length - MAX_VISIBLE_OPTIONS;

  return (
    <>
      {isSearchable ? (
        <SearchField placeholder="Search" value={query} onChangeText={setQuery} />
      ) : null}
      <Stack gap="none" role="radiogroup">
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={option.tone}
            leading={option.leading}
            isDisabled={option.isDisabled}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Stack>
      {matches.length === 0 ? (
        <EmptyState
          isCompact
          icon={SearchXIcon}
          title={query ? 'No matches' : 'Nothing to choose from'}
        />
      ) : null}
      {hiddenCount > 0 ? (
        <Text variant="secondary" align="center">
          Search to see {hiddenCount} more
        </Text>
      ) : null}
    </>
  );
}
