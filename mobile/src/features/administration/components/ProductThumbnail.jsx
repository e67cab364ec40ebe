import {Image, StyleSheet, View} from 'react-native';
import {createThemedStyles, Icon} from '../../../design-system';
import {ImageOffIcon, SolarPanelIcon} from '../../../design-system/icons';
import {useMediaFile} from '../../media/useMediaFile';

/** A new upload is private until its product is saved, so the image is loaded with the token. */
export function ProductThumbnail({path, size}) {
  const styles = useStyles();
  const {uri, error} = useMediaFile(path);

  return (
    <View style={[styles.frame, {width: size, height: size}]}>
      {uri ? (
        <Image source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={error ? ImageOffIcon : SolarPanelIcon} size={24} color="primary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));
