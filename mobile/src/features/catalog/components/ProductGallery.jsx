import {useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {createThemedStyles, Touchable} from '../../../design-system';
import {PhotoViewer} from '../../media/PhotoViewer';
import {useProductImage} from '../useProductImage';
import {PRODUCT_IMAGE_ASPECT_RATIO, ProductImage} from './ProductImage';

const SCROLL_EVENT_INTERVAL_MS = 50;

function EnlargedImage({path, label, onClose}) {
  const {uri} = useProductImage(path);
  return uri ? <PhotoViewer uri={uri} label={label} onClose={onClose} /> : null;
}

/** The images of `product`, one page each. A press opens an image full screen. */
export function ProductGallery({product: {name, imagePaths}}) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [enlargedPath, setEnlargedPath] = useState(null);

  function handleScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
    setPageIndex(Math.round(contentOffset.x / layoutMeasurement.width));
  }

  // A rotation changes the page width, which would leave the offset between two images.
  function alignCurrentPage() {
    scrollViewRef.current.scrollTo({x: pageIndex * pageWidth, animated: false});
  }

  if (imagePaths.length === 0) return <ProductImage style={styles.frame} />;
  return (
    <View style={styles.frame} onLayout={({nativeEvent}) => setPageWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onContentSizeChange={alignCurrentPage}
        onScroll={handleScroll}>
        {imagePaths.map((path, index) => (
          <Touchable
            key={path}
            aria-label={`${name}, image ${index + 1} of ${imagePaths.length}, enlarge`}
            onPress={() => setEnlargedPath(path)}>
            <ProductImage path={path} style={{width: pageWidth}} />
          </Touchable>
        ))}
      </ScrollView>
      {imagePaths.length > 1 ? (
        <View style={styles.dots}>
          {imagePaths.map((path, index) => (
            <View key={path} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
      ) : null}
      {enlargedPath ? (
        <EnlargedImage path={enlargedPath} label={name} onClose={() => setEnlargedPath(null)} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  frame: {
    aspectRatio: PRODUCT_IMAGE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.primaryContainer,
  },
  dots: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
  dot: {width: 6, height: 6, borderRadius: 3, opacity: 0.6, backgroundColor: colors.onMedia},
  currentDot: {width: 16, opacity: 1},
}));
