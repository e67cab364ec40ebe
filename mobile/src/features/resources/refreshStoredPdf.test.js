import {startTestRuntime} from '../../../test/startTestRuntime';
import {loadMediaFile} from '../media/mediaRequests';
import {refreshStoredPdf} from './refreshStoredPdf';

const OPTIONS = {area: 'public', fileName: 'Datasheet.pdf'};
const MEDIA_PATH = '/media/0b6f7c0e-6f0c-4a3e-9a51-3f2f1c9d8e7a.pdf';

async function startRuntime(path) {
  const {store, api} = await startTestRuntime({user: null, routes: {[`GET ${path}`]: '%PDF-1.7'}});
  const countDownloads = () => api.requests.filter(request => request.path === path).length;
  return {store, absoluteUrl: `${api.url}${path}`, countDownloads};
}

test('downloads the stored copy of a linked PDF again', async () => {
  const {store, absoluteUrl, countDownloads} = await startRuntime('/datasheet.pdf');
  await store.dispatch(loadMediaFile(absoluteUrl, OPTIONS));

  await store.dispatch(refreshStoredPdf(absoluteUrl, OPTIONS));

  expect(countDownloads()).toBe(2);
});

test('leaves the first download of a linked PDF to the viewer', async () => {
  const {store, absoluteUrl, countDownloads} = await startRuntime('/datasheet.pdf');

  await store.dispatch(refreshStoredPdf(absoluteUrl, OPTIONS));

  expect(countDownloads()).toBe(0);
});

test('keeps the stored copy of an uploaded PDF', async () => {
  const {store, countDownloads} = await startRuntime(MEDIA_PATH);
  await store.dispatch(loadMediaFile(MEDIA_PATH, OPTIONS));

  await store.dispatch(refreshStoredPdf(MEDIA_PATH, OPTIONS));

  expect(countDownloads()).toBe(1);
});
