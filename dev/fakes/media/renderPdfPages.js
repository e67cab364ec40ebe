import {getBlob} from './blobUris.js';

const RENDER_SCALE = 2;
const PAGE_CSS = 'display: block; width: 100%; margin-bottom: 10px';

/** Returns one canvas per page. pdf.js loads on first use because Jest cannot parse it. */
export async function renderPdfPages(uri) {
  // Importing the worker module makes pdf.js run it in this thread, with no worker URL.
  const [{getDocument}] = await Promise.all([
    import('pdfjs-dist'),
    import('pdfjs-dist/build/pdf.worker.mjs'),
  ]);
  const data = await getBlob(uri).arrayBuffer();
  const pdf = await getDocument({data, isEvalSupported: false}).promise;

  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = document.createElement('canvas');
    Object.assign(canvas, {width: viewport.width, height: viewport.height, style: PAGE_CSS});
    await page.render({canvasContext: canvas.getContext('2d'), viewport}).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}
