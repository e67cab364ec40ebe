import {createRoot} from 'react-dom/client';
import {App} from '../../../mobile/src/app/App.jsx';
import {getRuntime} from '../../../mobile/src/app/runtime.js';
import {signIn} from '../../../mobile/src/features/auth/authThunks.js';
import {createFakeAdapters} from '../../fakes/createFakeAdapters.js';
import {openIndexedDatabase} from '../../fakes/storage/openIndexedDatabase.js';
import {DEVICE_PROFILES} from '../deviceProfiles.js';
import {parseDeviceSettings} from '../deviceSettings.js';
import {drawSystemBars} from './drawSystemBars.js';
import {emulatePhoneInput} from './emulatePhoneInput.js';
import {SAMPLE_IMAGES} from './sampleImages.js';
import {simulateTextScale} from './simulateTextScale.js';

const {device, textScale, ...adapterOptions} = parseDeviceSettings(window.location.search);
const adapters = createFakeAdapters({
  ...adapterOptions,
  shouldRegisterWithServer: true,
  sampleImages: SAMPLE_IMAGES,
  openBackingDatabase: openIndexedDatabase,
});

drawSystemBars(DEVICE_PROFILES[device]);
emulatePhoneInput();
if (textScale !== 1) simulateTextScale(textScale);

// The panel and the end-to-end harness reach the fakes and the store through this object.
window.sunward = {
  adapters,
  getStore: () => getRuntime(adapters).store,
  async signIn(credentials) {
    const {store, launched} = getRuntime(adapters);
    await launched;
    await store.dispatch(signIn(credentials));
  },
};

// A phone has its fonts and files before the first layout.
Promise.all([adapters.files.loaded, ...[...document.fonts].map(font => font.load())]).then(() => {
  createRoot(document.getElementById('root')).render(<App adapters={adapters} />);
});
