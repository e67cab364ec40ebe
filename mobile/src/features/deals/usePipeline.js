import {useDeferredValue, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {searchDeals, selectDealSearchIndex} from './dealSearch';
import {selectSortedDeals} from './dealSelectors';
import {filterDeals, groupDealsByStage} from './pipelineViews';

function getInitialCriteria(params) {
  return {view: params?.quickFilter ?? 'open', query: '', ownerId: null};
}

/**
 * Returns the deals that match the pipeline's criteria, also as `columns` of `{stage, deals}`, and
 * `activeColumn`, the one that a phone shows. New route `params` restart the criteria.
 */
export function usePipeline(params, now) {
  const [criteria, setCriteria] = useState(() => getInitialCriteria(params));
  const [chosenStage, setChosenStage] = useState(null);
  const [openedAt, setOpenedAt] = useState(params?.openedAt);

  function updateCriteria(changes) {
    setCriteria(current => ({...current, ...changes}));
    setChosenStage(null);
  }

  const {view, ownerId} = criteria;
  const query = useDeferredValue(criteria.query);
  const allDeals = useSelector(selectSortedDeals);
  const searchIndex = useSelector(state => (query ? selectDealSearchIndex(state) : null));
  const filteredDeals = useMemo(
    () => filterDeals(allDeals, {view, ownerId}, now),
    [allDeals, now, ownerId, view],
  );
  const deals = useMemo(
    () => searchDeals(filteredDeals, searchIndex, query),
    [filteredDeals, query, searchIndex],
  );
  const columns = useMemo(() => groupDealsByStage(deals, view), [deals, view]);
  const activeColumn =
    columns.find(({stage}) => stage === chosenStage) ??
    columns.find(column => column.deals.length > 0) ??
    columns[0];

  if (params?.openedAt !== openedAt) {
    setOpenedAt(params?.openedAt);
    updateCriteria(getInitialCriteria(params));
  } else if (chosenStage === null && deals.length > 0 && query === criteria.query) {
    // The first stage with a match stays active, whatever a move or a sync changes afterwards.
    setChosenStage(activeColumn.stage);
  }

  return {
    deals,
    columns,
    activeColumn,
    hasDeals: allDeals.length > 0,
    criteria,
    updateCriteria,
    chooseStage: setChosenStage,
  };
}
