import path from 'node:path';
import sharp from 'sharp';

const GAP = 24;
const CAPTION_HEIGHT = 30;
const CORNER_RADIUS = 24;
const MAXIMUM_ROW_WIDTH = 2400;
const MAXIMUM_COLUMN_COUNT = 5;
const ROW_COUNT = 2;

function createSvg({width, height}, content) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

async function createLayers({name, image}, size, {left, top}) {
  const mask = createSvg(size, `<rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>`);
  const screen = await sharp(image)
    .resize(size)
    .composite([{input: mask, blend: 'dest-in'}])
    .toBuffer();
  const caption = createSvg(
    {width: size.width, height: CAPTION_HEIGHT},
    `<text x="50%" y="21" text-anchor="middle" font-family="sans-serif" font-size="16"><![CDATA[${name}]]></text>`,
  );
  return [
    {input: screen, left, top},
    {input: caption, left, top: top + size.height},
  ];
}

async function writeContactSheet(file, screenshots, size, columnCount) {
  const cellWidth = size.width + GAP;
  const cellHeight = size.height + CAPTION_HEIGHT + GAP;
  const layers = await Promise.all(
    screenshots.map((screenshot, index) =>
      createLayers(screenshot, size, {
        left: GAP + (index % columnCount) * cellWidth,
        top: GAP + Math.floor(index / columnCount) * cellHeight,
      }),
    ),
  );
  const width = GAP + Math.min(columnCount, screenshots.length) * cellWidth;
  const height = GAP + Math.ceil(screenshots.length / columnCount) * cellHeight;
  await sharp({create: {width, height, channels: 3, background: '#CDD3E2'}})
    .composite(layers.flat())
    .toFile(file);
}

/** Lays `screenshots` (`{name, image}`) out on `<baseName>-1.png`, `-2.png`… and returns the paths. */
export async function writeContactSheets({screenshots, width, height, outputDirectory, baseName}) {
  const columnCount = Math.min(MAXIMUM_COLUMN_COUNT, Math.floor(MAXIMUM_ROW_WIDTH / width));
  const sheetSize = columnCount * ROW_COUNT;
  const files = [];
  for (let index = 0; index < screenshots.length; index += sheetSize) {
    const file = path.join(outputDirectory, `${baseName}-${files.length + 1}.png`);
    const sheetScreenshots = screenshots.slice(index, index + sheetSize);
    await writeContactSheet(file, sheetScreenshots, {width, height}, columnCount);
    files.push(file);
  }
  return files;
}
