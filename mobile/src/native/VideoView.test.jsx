import {fireEvent, render, screen} from '@testing-library/react-native';
import {VideoView} from './VideoView';

jest.mock('react-native-video', () => 'Video');

const uri = 'https://crm.example.com/media/1';

test('sends the headers with the video request', () => {
  render(<VideoView uri={uri} headers={{Authorization: 'Bearer token'}} />);

  expect(screen.root.props.source).toEqual({uri, headers: {Authorization: 'Bearer token'}});
});

test('reports buffering from the load start until the first frame', () => {
  const onBufferingChange = jest.fn();
  render(<VideoView uri={uri} onBufferingChange={onBufferingChange} />);

  fireEvent(screen.root, 'loadStart');
  fireEvent(screen.root, 'readyForDisplay');

  expect(onBufferingChange.mock.calls).toEqual([[true], [false]]);
});

test.each(['errorString', 'localizedDescription'])('reports an error described by %s', field => {
  const onError = jest.fn();
  render(<VideoView uri={uri} onError={onError} />);

  fireEvent(screen.root, 'error', {error: {[field]: 'Not found'}});

  expect(onError).toHaveBeenCalledWith(new Error('Video playback failed: Not found'));
});
