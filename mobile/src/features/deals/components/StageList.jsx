import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {List} from '../../../design-system';
import {getSelectionRowProps} from '../../reassignment/selectionProps';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';

/** The virtualised `deals` of one stage, each drawn by `CardComponent`. Other props go to `List`. */
export function StageList({
  deals,
  criteria,
  CardComponent,
  now,
  selection,
  onOpenDeal,
  onPickStage,
  ...listProps
}) {
  const refreshProps = useSyncRefresh();
  const listRef = useRef(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [criteria]);

  const renderDeal = useCallback(
    ({item: deal}) => (
      <CardComponent
        deal={deal}
        now={now}
        onPickStage={onPickStage}
        {...getSelectionRowProps(selection, deal.id, onOpenDeal)}
      />
    ),
    [now, onOpenDeal, onPickStage, selection],
  );

  return (
    <List ref={listRef} data={deals} renderItem={renderDeal} {...refreshProps} {...listProps} />
  );
}
