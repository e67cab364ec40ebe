import {AppState} from 'react-native';
import {appState} from './appState';

beforeEach(() => {
  AppState.currentState = 'active';
});

test('reports a start in the background at once', () => {
  AppState.currentState = 'background';
  const listener = jest.fn();

  appState.subscribe(listener);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports only the active state as active', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => handleChange(state));

  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
