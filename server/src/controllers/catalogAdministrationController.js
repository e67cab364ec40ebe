import {rm} from 'node:fs/promises';
import {saveCatalogUpload} from '../services/administration/catalogUploads.js';
import * as productWrites from '../services/administration/productWrites.js';
import * as resourceWrites from '../services/administration/resourceWrites.js';

export async function createProduct({context, body}, response) {
  response.status(201).json(await productWrites.createProduct(context, body));
}

export async function updateProduct({context, params, body}, response) {
  response.json(await productWrites.updateProduct(context, params.id, body));
}

export async function deleteProduct({context, params}, response) {
  await productWrites.deleteProduct(context, params.id);
  response.status(204).end();
}

export async function createResource({context, body}, response) {
  response.status(201).json(await resourceWrites.createResource(context, body));
}

export async function updateResource({context, params, body}, response) {
  response.json(await resourceWrites.updateResource(context, params.id, body));
}

export async function deleteResource({context, params}, response) {
  await resourceWrites.deleteResource(context, params.id);
  response.status(204).end();
}

export async function uploadFile({app, context, file}, response, kind) {
  const {mediaDirectory} = app.locals.configuration;
  const upload = {kind, filePath: file.path, mediaDirectory};
  const path = await saveCatalogUpload(context, upload).finally(() => rm(file.path, {force: true}));
  response.status(201).json({path});
}
