const MAX_SIDE_LENGTHS = [1600, 1200, 800];
const JPEG_QUALITY_PERCENT = 70;
const MAX_BYTE_COUNT = 1_000_000;

/** Calls `encodeJpeg({maxSideLength, qualityPercent})` at falling sizes until the result fits. */
export async function fitPhotoToLimits(encodeJpeg) {
  for (const maxSideLength of MAX_SIDE_LENGTHS) {
    const {uri, width, height, size} = await encodeJpeg({
      maxSideLength,
      qualityPercent: JPEG_QUALITY_PERCENT,
    });
    if (size < MAX_BYTE_COUNT) return {uri, width, height, size};
  }
  throw new RangeError(
    `Photo size must be below ${MAX_BYTE_COUNT} bytes at one of ${MAX_SIDE_LENGTHS.join(', ')} px`,
  );
}
