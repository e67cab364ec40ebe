import {View} from 'react-native';
import {createThemedStyles, Spinner, Touchable} from '../../design-system';

export function ShutterButton({isCapturing, isDisabled, onPress}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={isCapturing}
      isDisabled={isDisabled || isCapturing}
      onPress={onPress}
      style={styles.ring}>
      <View style={styles.disc}>
        {isCapturing ? <Spinner label="Taking the photo" color="onAccent" /> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  ring: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: radius.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onMedia,
  },
}));
