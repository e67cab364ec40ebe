import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {List, useLayout} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {useSelection} from '../../reassignment/useSelection';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {PipelineBoard} from '../components/PipelineBoard';
import {PipelineEmptyState} from '../components/PipelineEmptyState';
import {PipelineFrame} from '../components/PipelineFrame';
import {StagePage} from '../components/StagePage';
import {StagePicker} from '../components/StagePicker';
import {selectDeal} from '../dealSelectors';
import {usePipeline} from '../usePipeline';

function PipelineContent({pipeline, ...otherProps}) {
  const {deals, columns, activeColumn, criteria} = pipeline;
  const {isTablet} = useLayout();
  const refreshProps = useSyncRefresh();
  const listProps = {criteria, ...otherProps};

  if (deals.length === 0) {
    return (
      <List
        data={deals}
        emptyState={<PipelineEmptyState pipeline={pipeline} />}
        {...refreshProps}
      />
    );
  }
  if (isTablet) return <PipelineBoard columns={columns} {...listProps} />;
  return <StagePage key={activeColumn.stage} column={activeColumn} {...listProps} />;
}

export function PipelineScreen({navigation, route}) {
  const now = useCurrentTime();
  const pipeline = usePipeline(route.params, now);
  const selection = useSelection();
  const [pickedDealId, setPickedDealId] = useState(null);
  const [isPickingStage, setIsPickingStage] = useState(false);
  const pickedDeal = useSelector(state => selectDeal(state, pickedDealId));

  const handleOpenDeal = useCallback(
    dealId => navigation.navigate(ROUTES.dealDetail, {dealId}),
    [navigation],
  );
  const handlePickStage = useCallback(dealId => {
    setPickedDealId(dealId);
    setIsPickingStage(true);
  }, []);

  return (
    <PipelineFrame pipeline={pipeline} selection={selection}>
      <PipelineContent
        pipeline={pipeline}
        now={now}
        selection={selection}
        onOpenDeal={handleOpenDeal}
        onPickStage={handlePickStage}
      />
      {pickedDeal ? (
        <StagePicker
          key={pickedDeal.id}
          deal={pickedDeal}
          isOpen={isPickingStage}
          onClose={() => setIsPickingStage(false)}
        />
      ) : null}
    </PipelineFrame>
  );
}
