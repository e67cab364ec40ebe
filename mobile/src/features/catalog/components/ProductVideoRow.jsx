import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, Icon, MenuRow} from '../../../design-system';
import {PlayIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {ProductImage} from './ProductImage';

export function ProductVideoRow({product: {name, imagePaths, videoUrls}, videoIndex}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasSeveralVideos = videoUrls.length > 1;
  const title = hasSeveralVideos ? `${name}, video ${videoIndex + 1}` : name;

  const thumbnail = (
    <View style={styles.thumbnail}>
      {imagePaths.length > 0 ? (
        <ProductImage path={imagePaths.at(-1)} style={StyleSheet.absoluteFill} />
      ) : null}
      <View style={styles.playMark}>
        <Icon icon={PlayIcon} size={16} color="onMedia" />
      </View>
    </View>
  );

  return (
    <MenuRow
      leading={thumbnail}
      title="Watch the video"
      subtitle={hasSeveralVideos ? `${videoIndex + 1} of ${videoUrls.length}` : undefined}
      onPress={() => navigation.navigate(ROUTES.videoPlayer, {title, url: videoUrls[videoIndex]})}
    />
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  thumbnail: {
    width: 80,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.primaryContainer,
  },
  playMark: {padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.mediaOverlay},
}));
