import {Image, StyleSheet, View} from 'react-native';
import {createThemedStyles, Icon} from '../../../design-system';
import {SolarPanelIcon} from '../../../design-system/icons';
import {useProductImage} from '../useProductImage';

export const PRODUCT_IMAGE_ASPECT_RATIO = 4 / 3;

/** Fills the width of its parent. Without a `path`, or if it fails to load, it shows an icon. */
export function ProductImage({path, style}) {
  const styles = useStyles();
  const {uri, error} = useProductImage(path);

  return (
    <View style={[styles.frame, style]}>
      {uri ? <Image source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} /> : null}
      {!path || error ? (
        <View testID="product-image-placeholder">
          <Icon icon={SolarPanelIcon} size={36} color="primary" />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    aspectRatio: PRODUCT_IMAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
}));
