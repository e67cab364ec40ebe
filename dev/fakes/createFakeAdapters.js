import {createFakeCoreAdapters} from './createFakeCoreAdapters.js';
import {FakeDateTimePicker} from './dateTimePicker/FakeDateTimePicker.jsx';

/** Returns one fake for each adapter of `App`. `options` are those of `createFakeCoreAdapters`. */
export function createFakeAdapters(options) {
  return {
    ...createFakeCoreAdapters(options),
    DateTimePicker: FakeDateTimePicker,
  };
}
