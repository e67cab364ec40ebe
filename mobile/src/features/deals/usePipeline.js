import {CLOSED_DEAL_STAGES, createWonThisMonthFilter, OPEN_DEAL_STAGES} from '@sunward/domain';
import {useDeferredValue, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectTable} from '../../sync/recordSelectors';
import {searchDeals} from './dealSearch';
import {selectSortedDeals} from './dealSelectors';

export const PIPELINE_VIEWS = {
  open: {label: 'Open', stages: OPEN_DEAL_STAGES},
  closed: {label: 'Won and lost', stages: CLOSED_DEAL_STAGES},
  wonThisMonth: {label: 'Won this month', stages: ['won'], createFilter: createWonThisMonthFilter},
};

function getInitialCriteria(params) {
  return {view: params?.quickFilter ?? 'open', query: '', ownerId: null};
}

function filterDeals(deals, {view, ownerId}, now) {
  const {stages, createFilter} = PIPELINE_VIEWS[view];
  const matches = deals.filter(
    deal => stages.includes(deal.stage) && (!ownerId || deal.ownerId === ownerId),
  );
  return createFilter ? matches.filter(createFilter(now)) : matches;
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
  const leadTable = useSelector(state => (query ? selectTable(state, 'leads') : null));
  const deals = useMemo(
    () => searchDeals(filterDeals(allDeals, {view, ownerId}, now), leadTable, query),
    [allDeals, leadTable, now, ownerId, query, view],
  );
  const columns = useMemo(
    () =>
      PIPELINE_VIEWS[view].stages.map(stage => ({
        stage,
        deals: deals.filter(deal => deal.stage === stage),
      })),
    [deals, view],
  );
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
