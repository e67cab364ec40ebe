import ImageResizer from '@bam.tech/react-native-image-resizer';
import {fitPhotoToLimits} from './fitPhotoToLimits';

// The library applies the EXIF orientation itself, so no further rotation is needed.
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_EXIF = false;

export const imageResizer = {
  resizePhoto(uri) {
    return fitPhotoToLimits(({maxSideLength, qualityPercent}) =>
      ImageResizer.createResizedImage(
        uri,
        maxSideLength,
        maxSideLength,
        'JPEG',
        qualityPercent,
        ROTATION_DEGREES,
        OUTPUT_DIRECTORY,
        SHOULD_KEEP_EXIF,
        {mode: 'contain', onlyScaleDown: true},
      ),
    );
  },
};
