import {createFakeCoreAdapters} from './createFakeCoreAdapters.js';
import {createFakeMediaAdapters} from './createFakeMediaAdapters.js';
import {FakeDateTimePicker} from './dateTimePicker/FakeDateTimePicker.jsx';

/** Returns one fake for each adapter of `App`. Both groups of fakes receive `options`. */
export function createFakeAdapters(options) {
  return {
    ...createFakeCoreAdapters(options),
    ...createFakeMediaAdapters(options),
    DateTimePicker: FakeDateTimePicker,
  };
}
