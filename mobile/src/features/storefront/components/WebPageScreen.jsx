import {ScrollView, StyleSheet, View} from 'react-native';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {
  Banner,
  createThemedStyles,
  EmptyState,
  ErrorState,
  IconButton,
  ProgressBar,
  Screen,
  useLayout,
} from '../../../design-system';
import {
  ArrowLeftIcon,
  ArrowRightIcon,
  GlobeIcon,
  RotateCwIcon,
  WifiOffIcon,
  XIcon,
} from '../../../design-system/icons';
import {getWebHost} from '../getWebHost';
import {useWebPage} from '../useWebPage';

/** A browser for `url`. `subject`, such as "Store", names the content in its messages. */
export function WebPageScreen({title, subject, url, onClose}) {
  const styles = useStyles();
  const {WebView} = useAdapters();
  const {isTablet} = useLayout();
  const page = useWebPage();
  const isCovered = !page.isConnected || page.hasFailed;
  // There is no address bar, so another site would pass for the one that `title` names.
  const isOtherSite = page.host !== null && page.host !== getWebHost(url);

  const controls = (
    <>
      <IconButton
        icon={ArrowLeftIcon}
        label="Previous page"
        isDisabled={!page.canGoBack}
        onPress={page.goBack}
      />
      <IconButton
        icon={ArrowRightIcon}
        label="Next page"
        isDisabled={!page.canGoForward}
        onPress={page.goForward}
      />
      <IconButton
        icon={RotateCwIcon}
        label="Reload"
        isDisabled={!page.isConnected}
        onPress={page.reload}
      />
    </>
  );
  const problem = page.isConnected ? (
    <ErrorState title={`${subject} did not load`} onRetry={page.reload} />
  ) : (
    <EmptyState
      icon={WifiOffIcon}
      tone="warning"
      title={`${subject} unavailable offline`}
      message="It will open as soon as you are back online."
    />
  );

  // Beside a close button a phone's header has no room for the controls.
  const hasFooterControls = Boolean(onClose) && !isTablet;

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
      actions={hasFooterControls ? null : controls}
      footer={hasFooterControls ? <View style={styles.controls}>{controls}</View> : null}>
      <View style={styles.frame}>
        {/* The view stays mounted under a message, so that a gap in signal keeps the page. */}
        <View aria-hidden={isCovered} style={styles.fill}>
          <WebView key={page.viewKey} uri={url} style={styles.fill} {...page.viewProps} />
        </View>
        {page.progress < 1 && !isCovered ? (
          <View style={styles.progress}>
            <ProgressBar label="Loading the page" progress={page.progress} height={3} />
          </View>
        ) : null}
        {isCovered ? (
          <ScrollView
            style={[StyleSheet.absoluteFill, styles.cover]}
            contentContainerStyle={styles.coverContent}>
            {problem}
          </ScrollView>
        ) : null}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors, spacing}) => ({
  frame: {flex: 1, borderTopWidth: 1, borderTopColor: colors.border},
  fill: {flex: 1},
  controls: {flexDirection: 'row', justifyContent: 'center', gap: spacing.xl},
  progress: {position: 'absolute', top: 0, left: 0, right: 0},
  cover: {backgroundColor: colors.background},
  coverContent: {flexGrow: 1},
}));
