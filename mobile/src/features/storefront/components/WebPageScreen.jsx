import {ScrollView, StyleSheet, View} from 'react-native';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {
  Banner,
  createThemedStyles,
  ProgressBar,
  Screen,
  Stack,
  useLayout,
} from '../../../design-system';
import {GlobeIcon, XIcon} from '../../../design-system/icons';
import {getWebHost} from '../getWebHost';
import {useWebPage} from '../useWebPage';
import {WebPageControls} from './WebPageControls';
import {WebPageFailure} from './WebPageFailure';
import {WebPageSkeleton} from './WebPageSkeleton';

/**
 * A browser for `url`. `subject`, such as "Store", names the content in its messages, and
 * `action` follows the controls in the header.
 */
export function WebPageScreen({title, subject, url, action, onClose}) {
  const styles = useStyles();
  const {WebView} = useAdapters();
  const {isTablet, isCompact, isLargeText} = useLayout();
  const page = useWebPage();
  const isCovered = !page.isConnected || page.hasFailed;
  // There is no address bar, so another site would pass for the one that `title` names.
  const isOtherSite = page.host !== null && page.host !== getWebHost(url);
  // A phone's header has room for the controls only at the regular sizes, without a close button.
  const hasFooterControls = !isTablet && (isCompact || isLargeText || Boolean(onClose));
  const controls = <WebPageControls page={page} />;

  return (
    <Screen
      title={title}
      width="full"
      isScrollable={false}
      onBack={onClose}
      backIcon={XIcon}
      backLabel="Close"
      banner={
        isOtherSite ? (
          <Banner tone="info" isCompact icon={GlobeIcon} title="Another site" message={page.host} />
        ) : null
      }
      actions={
        <>
          {hasFooterControls ? null : controls}
          {action}
        </>
      }
      footer={hasFooterControls ? controls : null}>
      <View style={styles.frame}>
        {/* The view stays mounted under a message, so that a gap in signal keeps the page. */}
        <View aria-hidden={isCovered} style={styles.fill}>
          <WebView key={page.viewKey} uri={url} style={styles.fill} {...page.viewProps} />
        </View>
        {page.isBlank && !isCovered ? (
          <Stack padding="lg" style={[StyleSheet.absoluteFill, styles.cover]}>
            <WebPageSkeleton />
          </Stack>
        ) : null}
        {page.progress < 1 && !isCovered ? (
          <View style={styles.progress}>
            <ProgressBar label="Loading the page" progress={page.progress} height={3} />
          </View>
        ) : null}
        {isCovered ? (
          <ScrollView
            style={[StyleSheet.absoluteFill, styles.cover]}
            contentContainerStyle={styles.coverContent}>
            <WebPageFailure subject={subject} onRetry={page.reload} />
          </ScrollView>
        ) : null}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {flex: 1, borderTopWidth: 1, borderTopColor: colors.border},
  fill: {flex: 1},
  progress: {position: 'absolute', top: 0, left: 0, right: 0},
  cover: {backgroundColor: colors.background},
  coverContent: {flexGrow: 1},
}));
