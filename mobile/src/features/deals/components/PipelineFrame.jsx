import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, IconButton, Screen, SearchField, useLayout} from '../../../design-system';
import {SearchIcon, SlidersHorizontalIcon, XIcon} from '../../../design-system/icons';
import {formatCount} from '../../../utils/formatText';
import {SelectionButton} from '../../reassignment/components/SelectionButton';
import {getSelectionScreenProps} from '../../reassignment/selectionProps';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {PIPELINE_VIEWS} from '../pipelineViews';
import {useDealTotals} from '../useDealTotals';
import {PipelineFilterSheet} from './PipelineFilterSheet';
import {PipelineToolbar} from './PipelineToolbar';

// A longer total, as in two currencies, leaves a narrow header no room for the weighted one.
const MAX_NARROW_TOTAL_LENGTH = 16;

function usePipelineSummary({criteria, deals}, selection) {
  const {isTablet, isCompact, isLargeText} = useLayout();
  const {total, weightedTotal} = useDealTotals(deals);
  if (criteria.view !== 'open') return formatCount(deals.length, 'closed deal');
  if ((isCompact || isLargeText) && total.length > MAX_NARROW_TOTAL_LENGTH) return `${total} open`;

  // On a phone both totals fit one line only beside two buttons, and selecting adds a third.
  const isOneLine = isTablet || !(selection.isAvailable || isCompact || isLargeText);
  return [`${total} open`, `${weightedTotal}\u00A0weighted`].join(isOneLine ? ' · ' : '\n');
}

/** The pipeline's header, search and filters around `children`. */
export function PipelineFrame({pipeline, selection, children}) {
  const {criteria, updateCriteria, deals, activeColumn, hasDeals} = pipeline;
  const {isTablet, isLandscape, isLargeText} = useLayout();
  const summary = usePipelineSummary(pipeline, selection);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasHeaderSearch = isTablet && isLandscape && !isLargeText;
  // A selection replaces the header, and a query typed there outlasts a rotation.
  const hasToolbarSearch = hasHeaderSearch
    ? selection.isActive
    : isSearchOpen || criteria.query !== '';
  const isClosedView = criteria.view === 'closed';

  function toggleSearch() {
    if (hasToolbarSearch) updateCriteria({query: ''});
    setIsSearchOpen(!hasToolbarSearch);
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
          icon={hasToolbarSearch ? XIcon : SearchIcon}
          label={hasToolbarSearch ? 'Close search' : 'Search deals'}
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
      footerWidth="narrow"
      isScrollable={false}
      actions={hasDeals ? actions : null}
      banner={<SyncBanner />}
      toolbar={
        <>
          {hasToolbarSearch ? searchField : null}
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
