import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {List, Section} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {DealCard} from '../../deals/components/DealCard';
import {LeadRow} from '../../leads/components/LeadRow';
import {listSearchItems} from '../searchGroups';
import {ProductResult} from './ProductResult';

function getItemType(item) {
  return item.type;
}

export function SearchResults({query, groups, emptyState, onShowType}) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const listRef = useRef(null);
  const items = useMemo(() => listSearchItems(groups), [groups]);
  const groupTypes = groups.map(group => group.type).join();
  const openActions = useMemo(
    () => ({
      openLead: leadId => navigation.navigate(ROUTES.leadDetail, {leadId}),
      openDeal: dealId => navigation.navigate(ROUTES.dealDetail, {dealId}),
      openProduct: productId => navigation.navigate(ROUTES.productDetail, {productId}),
    }),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [groupTypes, query]);

  const renderItem = useCallback(
    ({item: {type, record, group, hasMore}}) => {
      if (type === 'lead')
        return <LeadRow lead={record} now={now} onPress={openActions.openLead} />;
      if (type === 'deal')
        return <DealCard deal={record} now={now} onPress={openActions.openDeal} />;
      if (type === 'product') {
        return <ProductResult product={record} onPress={openActions.openProduct} />;
      }
      return (
        <Section
          title={group.label}
          actionLabel={hasMore ? `See all ${group.records.length.toLocaleString('en')}` : undefined}
          onAction={() => onShowType(group.type)}
        />
      );
    },
    [now, onShowType, openActions],
  );

  return (
    <List
      ref={listRef}
      data={items}
      getItemType={getItemType}
      renderItem={renderItem}
      emptyState={emptyState}
    />
  );
}
