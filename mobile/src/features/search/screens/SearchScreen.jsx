import {useDeferredValue, useMemo, useRef, useState} from 'react';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ListSkeleton,
  Screen,
  SearchField,
} from '../../../design-system';
import {PlusIcon, SearchIcon, SearchXIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {FirstSyncGate} from '../../sync-status/FirstSyncGate';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {SearchResults} from '../components/SearchResults';
import {useSearchGroups} from '../useSearchGroups';

function SearchEmptyState({query, onClear, onAddLead}) {
  if (query === '') {
    return (
      <EmptyState
        icon={SearchIcon}
        title="Find a lead, deal or product"
        message="Type a name, company, phone number or title. Search works offline too."
      />
    );
  }
  return (
    <FirstSyncGate skeleton={<ListSkeleton label="Loading your records" />}>
      <EmptyState
        icon={SearchXIcon}
        title="Nothing matches"
        message="Try another spelling or fewer words."
        actionLabel="Search again"
        onAction={onClear}>
        <Button variant="tonal" label="Add a lead" icon={PlusIcon} onPress={onAddLead} />
      </EmptyState>
    </FirstSyncGate>
  );
}

function TypeChips({groups, activeType, onChange}) {
  return (
    <ChipRow>
      <Chip label="All" isSelected={!activeType} onPress={() => onChange(null)} />
      {groups.map(({type, label, records}) => (
        <Chip
          key={type}
          label={label}
          count={records.length}
          isSelected={type === activeType}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}

export function SearchScreen({navigation}) {
  const fieldRef = useRef(null);
  const [text, setText] = useState('');
  const [chosenType, setChosenType] = useState(null);
  const query = useDeferredValue(text.trim());
  const groups = useSearchGroups(query);
  const activeGroup = groups.find(group => group.type === chosenType);
  const shownGroups = useMemo(() => (activeGroup ? [activeGroup] : groups), [activeGroup, groups]);

  function restartSearch() {
    setText('');
    fieldRef.current.focus();
  }

  return (
    <Screen
      title="Search"
      width="narrow"
      isScrollable={false}
      onBack={navigation.goBack}
      banner={<SyncBanner />}
      toolbar={
        <>
          <SearchField
            ref={fieldRef}
            placeholder="Leads, deals and products"
            value={text}
            autoFocus
            onChangeText={setText}
          />
          {groups.length > 1 ? (
            <TypeChips groups={groups} activeType={activeGroup?.type} onChange={setChosenType} />
          ) : null}
        </>
      }>
      <SearchResults
        query={query}
        groups={shownGroups}
        emptyState={
          <SearchEmptyState
            query={query}
            onClear={restartSearch}
            onAddLead={() => navigation.navigate(ROUTES.leadForm)}
          />
        }
        onShowType={setChosenType}
      />
    </Screen>
  );
}
