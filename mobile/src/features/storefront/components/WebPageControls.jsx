import {View} from 'react-native';
import {createThemedStyles, IconButton} from '../../../design-system';
import {ArrowLeftIcon, ArrowRightIcon, RotateCwIcon} from '../../../design-system/icons';

/** Back, forward and reload for `page`, the result of `useWebPage`. */
export function WebPageControls({page}) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <IconButton
        variant="plain"
        color="textPrimary"
        icon={ArrowLeftIcon}
        label="Previous page"
        isDisabled={!page.canGoBack}
        onPress={page.goBack}
      />
      <IconButton
        variant="plain"
        color="textPrimary"
        icon={ArrowRightIcon}
        label="Next page"
        isDisabled={!page.canGoForward}
        onPress={page.goForward}
      />
      <IconButton
        variant="plain"
        color="textPrimary"
        icon={RotateCwIcon}
        label="Reload"
        isDisabled={!page.isConnected}
        onPress={page.reload}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, sizes}) => ({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    height: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
