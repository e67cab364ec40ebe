import {useState} from 'react';
import {View} from 'react-native';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {
  createThemedStyles,
  ErrorState,
  Spinner,
  Text,
  useLayout,
  useScreenInsets,
} from '../../../design-system';
import {useContactActions} from '../../contact/useContactActions';
import {useLinkFilter} from '../../storefront/useLinkFilter';

/**
 * Fills its parent with the downloaded PDF at `uri` and its page number. If the file cannot be
 * read, "Try again" awaits `onRetry`, which may replace the file and must not reject.
 */
export function PdfViewer({uri, onRetry}) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const {isTablet} = useLayout();
  const {PdfView} = useAdapters();
  const {openLink} = useContactActions();
  const filterLink = useLinkFilter();
  // 'shown', 'failed' or 'retrying'.
  const [status, setStatus] = useState('shown');
  const [position, setPosition] = useState(null);
  const frameStyle = [styles.frame, isTablet && styles.tabletFrame];

  async function handleRetry() {
    setStatus('retrying');
    await onRetry?.();
    setStatus('shown');
  }

  if (status === 'failed') {
    return (
      <ErrorState
        title="This document cannot be shown"
        message="The file may be damaged."
        onRetry={handleRetry}
      />
    );
  }
  if (status === 'retrying') {
    return (
      <View style={frameStyle}>
        <Spinner label="Loading the document" size="large" />
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <PdfView
        uri={uri}
        style={styles.pages}
        onLoad={({pageCount}) => setPosition({pageNumber: 1, pageCount})}
        onPageChange={setPosition}
        onLinkPress={url => filterLink(url) && openLink(url)}
        onError={() => setStatus('failed')}
      />
      {position ? (
        <View style={[styles.position, {marginBottom: insets.bottom}]}>
          <Text variant="label" color="onMedia">
            {`Page ${position.pageNumber} of ${position.pageCount}`}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, sizes, spacing}) => ({
  frame: {flex: 1, justifyContent: 'center', backgroundColor: colors.neutralContainer},
  tabletFrame: {marginTop: spacing.xs, marginHorizontal: sizes.gutter},
  pages: {flex: 1, backgroundColor: colors.neutralContainer},
  position: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
}));
