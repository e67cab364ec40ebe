import {useState} from 'react';
import {
  EmptyState,
  FloatingActionButton,
  List,
  Screen,
  SearchField,
  SplitView,
  useLayout,
} from '../../../design-system';
import {UserIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {formatCount, joinDetails} from '../../../utils/formatText';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {NoMatches} from '../components/NoMatches';
import {PersonDetail} from '../components/PersonDetail';
import {PersonRow} from '../components/PersonRow';
import {filterPeople, listTeamNames} from '../people';
import {useListPeopleQuery} from '../peopleApi';

function describePeople(people) {
  return joinDetails(
    formatCount(people.length, 'person', 'people'),
    formatCount(listTeamNames(people).length, 'team'),
  );
}

/** `route.params.userId` is the person that a tablet shows beside the list. */
export function PeopleScreen({navigation, route}) {
  const {isTablet} = useLayout();
  const peopleQuery = useListPeopleQuery();
  const refreshProps = useQueryRefresh(peopleQuery.refetch);
  const [searchText, setSearchText] = useState('');
  const people = peopleQuery.data;
  const openUserId = isTablet ? (route.params?.userId ?? people?.[0]?.id) : undefined;

  function openPerson(userId) {
    if (isTablet) navigation.setParams({userId});
    else navigation.navigate(ROUTES.personDetail, {userId});
  }

  const list = (
    <Screen
      title="People"
      subtitle={people ? describePeople(people) : undefined}
      isScrollable={false}
      onBack={navigation.goBack}
      banner={<ConnectionBanner query={peopleQuery} />}
      toolbar={
        <SearchField placeholder="Search people" value={searchText} onChangeText={setSearchText} />
      }
      floatingAction={
        people ? (
          <FloatingActionButton
            label="Add person"
            onPress={() => navigation.navigate(ROUTES.personForm)}
          />
        ) : null
      }>
      <List
        data={filterPeople(people ?? [], searchText)}
        renderItem={({item: person}) => (
          <PersonRow person={person} isSelected={person.id === openUserId} onPress={openPerson} />
        )}
        emptyState={
          people ? (
            <NoMatches onClear={() => setSearchText('')} />
          ) : (
            <QueryPlaceholder subject="your people" query={peopleQuery} />
          )
        }
        {...refreshProps}
      />
    </Screen>
  );
  const detail = openUserId ? (
    <PersonDetail key={openUserId} userId={openUserId} />
  ) : (
    <Screen>
      <EmptyState icon={UserIcon} tone="neutral" message="The person you choose appears here." />
    </Screen>
  );

  return <SplitView list={list} detail={detail} />;
}
