import sharp from 'sharp';

export function createBlankImage({width = 800, height = 500, format = 'jpeg'} = {}) {
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .toFormat(format)
    .toBuffer();
}
