import {AppState} from 'react-native';
import {appState} from './appState';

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
