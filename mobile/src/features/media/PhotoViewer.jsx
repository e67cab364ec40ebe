import {Modal, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, IconButton} from '../../design-system';
import {XIcon} from '../../design-system/icons';
import {ZoomableImage} from './ZoomableImage';

/** Shows the photo at `uri` over the whole screen while it is mounted. */
export function PhotoViewer({uri, label, onClose}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[styles.backdrop, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
        <ZoomableImage uri={uri} label={label} />
        <View style={[styles.close, {top: insets.top, left: insets.left}]}>
          <IconButton variant="overlay" icon={XIcon} label="Close photo" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors, sizes, spacing}) => ({
  backdrop: {flex: 1, backgroundColor: colors.mediaBackground},
  close: {position: 'absolute', marginTop: spacing.md, marginLeft: sizes.gutter},
}));
