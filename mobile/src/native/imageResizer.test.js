import ImageResizer from '@bam.tech/react-native-image-resizer';
import {imageResizer} from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({createResizedImage: jest.fn()}));

function mockOutputSize(getSize) {
  ImageResizer.createResizedImage.mockImplementation(async (_uri, width) => ({
    uri: `file:///cache/${width}.jpg`,
    width,
    height: width / 2,
    size: getSize(width),
  }));
}

test('scales down to 1600 px at quality 70 and drops the EXIF data', async () => {
  mockOutputSize(() => 300_000);

  await imageResizer.resizePhoto('file:///tmp/card.jpg');

  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///tmp/card.jpg',
    1600,
    1600,
    'JPEG',
    70,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('scales down further when the result reaches 1 MB', async () => {
  mockOutputSize(width => (width === 1600 ? 1_000_000 : 700_000));

  expect(await imageResizer.resizePhoto('file:///tmp/roof.jpg')).toEqual({
    uri: 'file:///cache/1200.jpg',
    width: 1200,
    height: 600,
    size: 700_000,
  });
});

test('rejects when no size is under 1 MB', async () => {
  mockOutputSize(() => 2_000_000);

  await expect(imageResizer.resizePhoto('file:///tmp/noise.jpg')).rejects.toThrow(
    'below 1000000 bytes',
  );
});
