import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildPage, buildResource} from '../../../../test/catalogBuilders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {ResourceViewerScreen} from './ResourceViewerScreen';

function renderViewer(resource, response = {body: '%PDF-1.7'}) {
  return renderWithProviders(ResourceViewerScreen, {
    params: {resource},
    routes: {[`GET ${resource.url}`]: () => response},
  });
}

test('a private PDF is kept in the private area and cannot be shared', async () => {
  const {adapters} = await renderViewer(buildResource({title: 'Price book', public: false}));

  await screen.findByTestId('pdf-view');

  expect(adapters.files.listPaths()).toEqual([expect.stringContaining('/private/Price book')]);
  expect(screen.queryByRole('button', {name: 'Share'})).toBeNull();
});

test('shares a public PDF under its title', async () => {
  const {adapters} = await renderViewer(buildResource({title: 'Halo 440 datasheet'}));

  fireEvent.press(await screen.findByRole('button', {name: 'Share'}));

  await waitFor(() =>
    expect(adapters.share.sharedFiles).toMatchObject([{name: 'Halo 440 datasheet.pdf'}]),
  );
});

test('a damaged PDF is downloaded again on retry', async () => {
  const resource = buildResource();
  const {api} = await renderViewer(resource);
  fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('Invalid PDF'));

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  await screen.findByTestId('pdf-view');
  expect(api.requests.filter(({path}) => path === resource.url)).toHaveLength(2);
});

test('says when the file is gone', async () => {
  await renderViewer(buildResource(), {status: 404});

  expect(await screen.findByText('Could not load this document')).toBeOnTheScreen();
});

test('shows the file that replaced the one in an outdated list', async () => {
  const outdatedResource = buildResource();
  const currentResource = buildResource({id: outdatedResource.id});

  await renderWithProviders(ResourceViewerScreen, {
    params: {resource: outdatedResource},
    routes: {
      'GET /resources': buildPage([currentResource]),
      [`GET ${outdatedResource.url}`]: () => ({status: 404}),
      [`GET ${currentResource.url}`]: '%PDF-1.7',
    },
  });

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('stops showing a resource that has left the list', async () => {
  const resource = buildResource();

  await renderWithProviders(ResourceViewerScreen, {
    user: null,
    params: {resource},
    routes: {'GET /resources': buildPage([]), [`GET ${resource.url}`]: '%PDF-1.7'},
  });

  expect(await screen.findByText('This resource is no longer available')).toBeOnTheScreen();
});

test('plays a video resource', async () => {
  await renderViewer(buildResource({kind: 'video'}));

  expect(screen.getByTestId('video-view')).toBeOnTheScreen();
});
