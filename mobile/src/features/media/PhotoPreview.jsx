import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {createThemedStyles, Icon, Spinner, Text, Touchable} from '../../design-system';
import {ImageOffIcon, MaximizeIcon} from '../../design-system/icons';
import {PhotoViewer} from './PhotoViewer';

/**
 * A cropped photo that opens full screen when pressed. `style` gives its size. Without a `uri` it
 * shows that it is loading or, with an `error`, offers `retry`: the result of `useMediaFile`.
 */
export function PhotoPreview({uri, error, retry, label, style}) {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [unreadableUri, setUnreadableUri] = useState(null);

  function retryLoading() {
    setUnreadableUri(null);
    retry?.();
  }

  if (uri ? uri === unreadableUri : error) {
    return (
      <Touchable onPress={retryLoading} style={[styles.frame, style]}>
        <Icon icon={ImageOffIcon} size={24} />
        <Text variant="secondary" align="center">
          Photo not loaded. Tap to try again.
        </Text>
      </Touchable>
    );
  }
  if (!uri) {
    return (
      <View style={[styles.frame, style]}>
        <Spinner label="Loading the photo" />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`${label}, enlarge`}
        onPress={() => setIsEnlarged(true)}
        style={[styles.frame, style]}>
        <Image
          source={{uri}}
          resizeMode="cover"
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.enlargeMark}>
          <Icon icon={MaximizeIcon} size={14} color="onMedia" />
        </View>
      </Touchable>
      {isEnlarged ? (
        <PhotoViewer uri={uri} label={label} onClose={() => setIsEnlarged(false)} />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.neutralContainer,
  },
  enlargeMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
