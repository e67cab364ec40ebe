// Redraws assets/, which needs ffmpeg on PATH: node dev/demo/catalog/drawAssets.js
import {execFileSync} from 'node:child_process';
import sharp from 'sharp';
import {listImageFiles, VIDEO_FILE} from './assetFiles.js';
import {DEMO_PRODUCTS} from './demoProducts.js';
import {drawInstalledScene, drawStudioScene} from './sceneDrawings.js';

const FRAME_RATE = 15;
const FRAME_COUNT = 8 * FRAME_RATE;
// H.264 Main in 4:2:0 with the index first plays, while downloading, on phones and in Chromium.
const ENCODER_OPTIONS =
  '-c:v libx264 -profile:v main -pix_fmt yuv420p -crf 28 -movflags +faststart';

const renderJpeg = svg => sharp(Buffer.from(svg)).jpeg({quality: 78, mozjpeg: true});

async function drawVideo() {
  const frames = [];
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    const svg = drawInstalledScene({shape: 'panel'}, 0.05 + (0.9 * index) / FRAME_COUNT);
    frames.push(await sharp(Buffer.from(svg)).jpeg({quality: 92}).toBuffer());
  }
  const options = `-y -loglevel error -f mjpeg -r ${FRAME_RATE} -i - -vf scale=out_range=tv ${ENCODER_OPTIONS}`;
  execFileSync('ffmpeg', [...options.split(' '), VIDEO_FILE], {input: Buffer.concat(frames)});
}

for (const product of DEMO_PRODUCTS) {
  const [studioFile, installedFile] = listImageFiles(product);
  await renderJpeg(drawStudioScene(product.drawing)).toFile(studioFile);
  if (installedFile) await renderJpeg(drawInstalledScene(product.drawing)).toFile(installedFile);
}
await drawVideo();
