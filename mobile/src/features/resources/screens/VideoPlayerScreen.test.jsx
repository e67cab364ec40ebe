import {fireEvent, screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {VideoPlayerScreen} from './VideoPlayerScreen';

const MEDIA_PATH = '/media/0b6f7c0e-6f0c-4a3e-9a51-3f2f1c9d8e7a.mp4';

function renderPlayer(url = MEDIA_PATH) {
  return renderWithProviders(VideoPlayerScreen, {params: {title: 'Halo 440', url}});
}

test('shows a spinner until buffering ends', async () => {
  await renderPlayer();
  expect(screen.getByLabelText('Loading the video')).toBeOnTheScreen();

  fireEvent(screen.getByTestId('video-view'), 'bufferingChange', false);

  expect(screen.queryByLabelText('Loading the video')).toBeNull();
});

test('a failed video can be tried again', async () => {
  await renderPlayer();
  fireEvent(screen.getByTestId('video-view'), 'error', new Error('Video playback failed'));

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByTestId('video-view')).toBeOnTheScreen();
});

test.each([
  [MEDIA_PATH, {Authorization: 'Bearer access'}],
  ['https://videos.example.com/halo.mp4', undefined],
])('plays %s with the headers %j', async (url, headers) => {
  const {adapters} = await renderPlayer(url);

  expect(screen.UNSAFE_getByType(adapters.VideoView).props.headers).toEqual(headers);
});
