import {DEAL_STAGE_LABELS} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {ChipRow, CountTabs, useLayout} from '../../../design-system';
import {ActiveFilterChip} from '../../forms/ActiveFilterChip';
import {selectUserName} from '../../team/teamSelectors';
import {PIPELINE_VIEWS} from '../pipelineViews';

/** The active filters and, on a phone, the stage tabs. */
export function PipelineToolbar({pipeline}) {
  const {criteria, updateCriteria, deals, columns, activeColumn, chooseStage} = pipeline;
  const {view, ownerId} = criteria;
  const {isTablet} = useLayout();
  const ownerName = useSelector(state => (ownerId ? selectUserName(state, ownerId) : null));
  // A tablet's header has its own chip for won and lost deals.
  const hasViewChip = isTablet ? view === 'wonThisMonth' : view !== 'open';
  const hasTabs = !isTablet && deals.length > 0 && columns.length > 1;

  return (
    <>
      {hasViewChip || ownerName ? (
        <ChipRow>
          {hasViewChip ? (
            <ActiveFilterChip
              label={PIPELINE_VIEWS[view].label}
              onRemove={() => updateCriteria({view: 'open'})}
            />
          ) : null}
          {ownerName ? (
            <ActiveFilterChip label={ownerName} onRemove={() => updateCriteria({ownerId: null})} />
          ) : null}
        </ChipRow>
      ) : null}
      {hasTabs ? (
        <CountTabs
          options={columns.map(column => ({
            value: column.stage,
            label: DEAL_STAGE_LABELS[column.stage],
            count: column.deals.length,
          }))}
          value={activeColumn.stage}
          onChange={chooseStage}
        />
      ) : null}
    </>
  );
}
