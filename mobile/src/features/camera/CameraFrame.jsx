import {useIsFocused} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, IconButton, Row, Text} from '../../design-system';
import {XIcon} from '../../design-system/icons';

/** A dark screen with `children` between a title bar and `controls`. */
export function CameraFrame({title, onClose, action, controls, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};

  return (
    <View style={styles.screen}>
      {isFocused ? <StatusBar barStyle="light-content" /> : null}
      <View style={[sideInsets, {paddingTop: insets.top}]}>
        <Row style={styles.titleRow}>
          <IconButton variant="overlay" icon={XIcon} label="Close camera" onPress={onClose} />
          <Text
            variant="heading"
            role="heading"
            color="onMedia"
            align="center"
            flex={1}
            maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
      </View>
      <View style={styles.middle}>{children}</View>
      <View style={[sideInsets, {paddingBottom: insets.bottom}]}>
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, sizes, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.mediaBackground},
  titleRow: {paddingHorizontal: sizes.gutter, paddingVertical: spacing.md},
  action: {width: sizes.touchTarget},
  middle: {flex: 1, overflow: 'hidden'},
  controls: {width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center', padding: sizes.gutter},
}));
