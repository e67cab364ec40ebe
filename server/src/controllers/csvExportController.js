import {pipeline} from 'node:stream/promises';
import {createExportStream} from '../services/export/exportService.js';

async function sendExport(context, type, response) {
  const csvStream = await createExportStream(context, type);
  response.attachment(`${type}.csv`);
  try {
    await pipeline(csvStream, response);
  } catch (error) {
    // A client that stops its download is no failure of the server.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

export function exportLeads({context}, response) {
  return sendExport(context, 'leads', response);
}

export function exportDeals({context}, response) {
  return sendExport(context, 'deals', response);
}
