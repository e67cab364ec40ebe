import {productSchema, resourceSchema, validateFields} from '@sunward/domain';
import {subMinutes} from 'date-fns';
import {Product, Resource} from '../../server/src/models/index.js';
import {attachMedia, saveMedia} from '../../server/src/services/media/index.js';
import {updateOrganization} from '../../server/src/services/organizationService.js';
import {listImageFiles, VIDEO_FILE} from './catalog/assetFiles.js';
import {DEMO_DOCUMENTS} from './catalog/demoDocuments.js';
import {DEMO_PRODUCTS} from './catalog/demoProducts.js';
import {renderDocument} from './catalog/renderDocument.js';
import {DEMO_STORE_URL} from './store/storeAddress.js';

async function storeFile(file, access = 'public') {
  const mediaPath = await saveMedia(file);
  await attachMedia([mediaPath], {access});
  return mediaPath;
}

// Each record has its own copy of a file, so that deleting one record leaves the others whole.
const storeVideo = mediaDirectory =>
  storeFile({mediaDirectory, filePath: VIDEO_FILE, contentType: 'video/mp4'});

async function buildProduct(product, mediaDirectory) {
  const imagePaths = await Promise.all(
    listImageFiles(product).map(filePath =>
      storeFile({mediaDirectory, filePath, contentType: 'image/jpeg'}),
    ),
  );
  const videoUrls = product.hasVideo ? [await storeVideo(mediaDirectory)] : [];
  return {...product, imagePaths, videoUrls};
}

async function buildPdfResource({resource, content}, mediaDirectory) {
  const file = {
    mediaDirectory,
    buffer: await renderDocument(content),
    contentType: 'application/pdf',
  };
  return {
    ...resource,
    kind: 'pdf',
    url: await storeFile(file, resource.public ? 'public' : 'members'),
  };
}

/** Lists are ordered by `createdAt`, so each row is a minute newer than the one before it. */
function insertInOrder(model, schema, rows, now) {
  return model.bulkCreate(
    rows.map((row, index) => ({
      ...validateFields(schema, row),
      createdAt: subMinutes(now, rows.length - index),
    })),
  );
}

export async function seedCatalog({now, configuration: {mediaDirectory}}) {
  const products = await Promise.all(
    DEMO_PRODUCTS.map(product => buildProduct(product, mediaDirectory)),
  );
  const resources = [
    ...(await Promise.all(
      DEMO_DOCUMENTS.map(document => buildPdfResource(document, mediaDirectory)),
    )),
    {
      title: 'A day on a solar roof',
      group: 'projects',
      kind: 'video',
      url: await storeVideo(mediaDirectory),
      public: true,
    },
    {
      title: 'What happens on installation day',
      group: 'projects',
      kind: 'link',
      url: `${DEMO_STORE_URL}/installation`,
      public: true,
    },
  ];
  await insertInOrder(Product, productSchema, products, now);
  await insertInOrder(Resource, resourceSchema, resources, now);
  await updateOrganization({storeUrl: DEMO_STORE_URL, privacyUrl: `${DEMO_STORE_URL}/privacy`});
}
