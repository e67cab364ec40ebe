import {render} from '@testing-library/react-native';
import {App} from '../src/app/App';
import {startTestRuntime} from './startTestRuntime';

/** Renders the whole app. It takes the options of `startTestRuntime` and returns its result. */
export async function renderApp(options) {
  const runtime = await startTestRuntime(options);
  render(<App adapters={runtime.adapters} />);
  return runtime;
}
