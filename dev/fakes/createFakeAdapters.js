import {createFakeCoreAdapters} from './createFakeCoreAdapters.js';
import {createFakeMediaAdapters} from './createFakeMediaAdapters.js';
import {createFakePushService} from './createFakePushService.js';
import {FakeDateTimePicker} from './dateTimePicker/FakeDateTimePicker.jsx';

/** Returns one fake for each adapter of `App`. Each group of fakes receives `options`. */
export function createFakeAdapters(options) {
  const coreAdapters = createFakeCoreAdapters(options);
  const mediaAdapters = createFakeMediaAdapters(options);
  const {localNotifications} = mediaAdapters;
  // A press on a notification brings the app to the front.
  localNotifications.setActivationHandler(() => coreAdapters.appState.setActive(true));
  return {
    ...coreAdapters,
    ...mediaAdapters,
    pushService: createFakePushService({...options, localNotifications}),
    DateTimePicker: FakeDateTimePicker,
  };
}
