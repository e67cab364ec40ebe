import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, IconButton, Screen, SearchField, useLayout} from '../../../design-system';
import {SearchIcon, SlidersHorizontalIcon, XIcon} from '../../../design-system/icons';
import {formatCount} from '../../../utils/formatText';
import {SelectionButton} from '../../reassignment/components/SelectionButton';
import {getSelectionScreenProps} from '../../reassignment/selectionProps';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {useDealTotals} from '../useDealTotals';
import {PIPELINE_VIEWS} from '../usePipeline';
import {PipelineFilterSheet} from './PipelineFilterSheet';
import {PipelineToolbar} from './PipelineToolbar';

/** The pipeline's header, search and filters around `children`. */
export function PipelineFrame({pipeline, selection, children}) {
  const {criteria, updateCriteria, deals, activeColumn, hasDeals} = pipeline;
  const {isTablet, isLandscape, isLargeText} = useLayout();
  const {total, weightedTotal} = useDealTotals(deals);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasHeaderSearch = isTablet && isLandscape && !isLargeText;
  const hasToolbarSearch = hasHeaderSearch ? selection.isActive : isSearchOpen;
  const isClosedView = criteria.view === 'closed';
  const summary =
    criteria.view === 'open'
      ? `${total} open · ${weightedTotal}\u00A0weighted`
      : formatCount(deals.length, 'closed deal');

  function toggleSearch() {
    if (isSearchOpen) updateCriteria({query: ''});
    setIsSearchOpen(!isSearchOpen);
  }

  const searchField = (
    <SearchField
      placeholder="Search deals"
      value={criteria.query}
      autoFocus={isSearchOpen}
      onChangeText={query => updateCriteria({query})}
    />
  );
  const actions = (
    <>
      {hasHeaderSearch ? (
        <View style={styles.headerSearch}>{searchField}</View>
      ) : (
        <IconButton
          icon={isSearchOpen ? XIcon : SearchIcon}
          label={isSearchOpen ? 'Close search' : 'Search deals'}
          onPress={toggleSearch}
        />
      )}
      {isTablet ? (
        <Chip
          label={PIPELINE_VIEWS.closed.label}
          isSelected={isClosedView}
          onPress={() => updateCriteria({view: isClosedView ? 'open' : 'closed'})}
        />
      ) : null}
      <SelectionButton label="Select deals" selection={selection} />
      <IconButton
        icon={SlidersHorizontalIcon}
        label="Filter deals"
        onPress={() => setIsFilterOpen(true)}
      />
    </>
  );

  return (
    <Screen
      title="Deals"
      subtitle={hasDeals ? summary : undefined}
      width="full"
      isScrollable={false}
      actions={hasDeals ? actions : null}
      banner={<SyncBanner />}
      toolbar={
        <>
          {hasToolbarSearch || (!hasHeaderSearch && criteria.query) ? searchField : null}
          <PipelineToolbar pipeline={pipeline} />
        </>
      }
      {...getSelectionScreenProps(selection, 'deals', isTablet ? deals : activeColumn.deals)}>
      {children}
      <PipelineFilterSheet
        isOpen={isFilterOpen}
        pipeline={pipeline}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({headerSearch: {width: 280}});
