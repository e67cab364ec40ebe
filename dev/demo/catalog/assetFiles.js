import {fileURLToPath} from 'node:url';

const getAssetFile = name => fileURLToPath(new URL(`assets/${name}`, import.meta.url));

export const VIDEO_FILE = getAssetFile('a-day-of-solar.mp4');

export function getProductSlug(product) {
  return product.name.toLowerCase().replaceAll(' ', '-');
}

/** Returns the file of the studio image of `product` and, unless it is for indoors, of the installed one. */
export function listImageFiles(product) {
  const slug = getProductSlug(product);
  const names = product.isIndoors ? [slug] : [slug, `${slug}-installed`];
  return names.map(name => getAssetFile(`${name}.jpg`));
}
