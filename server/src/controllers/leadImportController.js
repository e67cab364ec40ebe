import {rm} from 'node:fs/promises';
import * as leadImportService from '../services/import/leadImportService.js';

/** Resolves with `service(context, upload)`, and removes the uploaded file. */
async function passUpload({app, context, file, body}, service) {
  const {importRunner} = app.locals;
  try {
    return await service(context, {
      importRunner,
      filePath: file.path,
      input: {fileName: file.originalname, ...body},
    });
  } finally {
    await rm(file.path, {force: true});
  }
}

export async function previewLeadImport(request, response) {
  response.json(await passUpload(request, leadImportService.previewLeadImport));
}

export async function startLeadImport(request, response) {
  response.status(202).json(await passUpload(request, leadImportService.startLeadImport));
}

export async function getLeadImport({context, params}, response) {
  response.json(await leadImportService.getLeadImport(context, params.id));
}

export async function listLeadImports({context}, response) {
  response.json(await leadImportService.listLeadImports(context));
}
