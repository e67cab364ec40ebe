import {configure} from '@testing-library/react-native';
import {configureReanimatedLogger, ReanimatedLogLevel, setUpTests} from 'react-native-reanimated';
import {wrapAnimationFramesInAct} from './actWrappers';
import {runCleanups} from './cleanups';
import {ignoreNodeHandleWarning} from './ignoreNodeHandleWarning';
import {setWindowSize} from './setWindowSize';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('./actWrappers').wrapRunOnJsInAct(jest.requireActual('react-native-worklets')),
);

setUpTests();
wrapAnimationFramesInAct();
ignoreNodeHandleWarning();
// The bottom sheet passes dependency arrays to Reanimated's hooks, and each one logs a warning.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
configure({asyncUtilTimeout: 10_000});

beforeEach(() => setWindowSize('phone'));
afterEach(runCleanups);
