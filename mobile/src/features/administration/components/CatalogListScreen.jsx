import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  EmptyState,
  FloatingActionButton,
  List,
  Screen,
  SearchField,
  useLayout,
} from '../../../design-system';
import {PlusIcon} from '../../../design-system/icons';
import {formatCount} from '../../../utils/formatText';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {useQueryRefresh} from '../../sync-status/useQueryRefresh';
import {CatalogListSkeleton} from './CatalogListSkeleton';
import {NoMatches} from './NoMatches';

/** The searchable list of the items of `query`. `noun` is "product" or "resource". */
export function CatalogListScreen({
  title,
  noun,
  query,
  emptyIcon,
  emptyMessage,
  filterItems,
  renderItem,
  onAdd,
  children,
}) {
  const navigation = useNavigation();
  const {isTablet} = useLayout();
  const refreshProps = useQueryRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const items = query.data ?? [];
  const hasItems = items.length > 0;
  const columnCount = isTablet ? 2 : 1;

  function renderEmptyState() {
    if (!query.data) {
      return (
        <QueryPlaceholder
          subject={`your ${noun}s`}
          query={query}
          skeleton={<CatalogListSkeleton columnCount={columnCount} />}
        />
      );
    }
    if (hasItems) return <NoMatches onClear={() => setSearchText('')} />;
    return (
      <EmptyState
        icon={emptyIcon}
        title={`No ${noun}s yet`}
        message={emptyMessage}
        actionLabel={`Add ${noun}`}
        actionIcon={PlusIcon}
        onAction={onAdd}
      />
    );
  }

  return (
    <Screen
      title={title}
      subtitle={hasItems ? formatCount(items.length, noun) : undefined}
      isScrollable={false}
      onBack={navigation.goBack}
      banner={<ConnectionBanner query={query} />}
      toolbar={
        hasItems ? (
          <SearchField
            placeholder={`Search ${noun}s`}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : null
      }
      floatingAction={
        hasItems ? <FloatingActionButton label={`Add ${noun}`} onPress={onAdd} /> : null
      }>
      <List
        data={filterItems(items, searchText)}
        columnCount={columnCount}
        renderItem={renderItem}
        emptyState={renderEmptyState()}
        {...refreshProps}
      />
      {children}
    </Screen>
  );
}
