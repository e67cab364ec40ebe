import * as scanService from '../services/scanService.js';

export async function scanCard({app, context, file, body}, response) {
  const {scanPool} = app.locals;
  response.json(
    await scanService.scanCard(context, {scanPool, imageBytes: file.buffer, input: body}),
  );
}
