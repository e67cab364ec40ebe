import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {TEST_PHOTO} from '../../../test/storeTestPhoto';
import {CameraCapture} from './CameraCapture';

async function renderCamera({permissionStatus = 'granted', hasCamera = true, ...props} = {}) {
  const onCapture = jest.fn();
  const {adapters} = await renderWithProviders(
    <CameraCapture title="Photo" reason="For the roof." onCapture={onCapture} {...props} />,
    {
      beforeLaunch({camera}) {
        camera.selectImage(TEST_PHOTO);
        camera.setPermissionStatus(permissionStatus);
        camera.setHasCamera(hasCamera);
      },
    },
  );
  return {adapters, onCapture};
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name, disabled: false}));
}

test('opens the viewfinder once the user allows the camera', async () => {
  await renderCamera({permissionStatus: 'undetermined'});

  await pressButton('Allow camera');

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

test('a denied camera links to the settings', async () => {
  const {adapters} = await renderCamera({permissionStatus: 'denied'});
  const openSettings = jest.spyOn(adapters.links, 'openSettings');

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('opens the viewfinder when the user returns from the settings with access', async () => {
  const {adapters} = await renderCamera({permissionStatus: 'denied'});
  await screen.findByText('Camera access is off');

  act(() => adapters.appState.setActive(false));
  adapters.camera.setPermissionStatus('granted');
  act(() => adapters.appState.setActive(true));

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

test('says when the device has no camera', async () => {
  await renderCamera({hasCamera: false});

  expect(await screen.findByText('No camera found')).toBeOnTheScreen();
});

test('stops the camera while the app is in the background', async () => {
  const {adapters} = await renderCamera();
  await screen.findByTestId('camera-view');

  act(() => adapters.appState.setActive(false));

  expect(screen.UNSAFE_getByType(adapters.camera.View).props.isActive).toBe(false);
});

test('hands over the name of the stored photo', async () => {
  const {adapters, onCapture} = await renderCamera();

  await pressButton('Take photo');

  await waitFor(() => expect(onCapture).toHaveBeenCalledTimes(1));
  expect(adapters.files.listPaths()).toEqual([`photos/${onCapture.mock.lastCall[0]}`]);
});

test('reports a failed capture', async () => {
  const {adapters} = await renderCamera();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  adapters.camera.failNextCapture();

  await pressButton('Take photo');

  expect(await screen.findByText('Could not take the photo. Try again.')).toBeOnTheScreen();
});

test('a camera that stopped can be started again', async () => {
  const {adapters} = await renderCamera();
  await screen.findByTestId('camera-view');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  act(() => adapters.camera.failSession());

  await pressButton('Try again');

  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

test('a retake removes the first photo', async () => {
  const {adapters} = await renderCamera({shouldConfirm: true});
  await pressButton('Take photo');

  await pressButton('Retake');

  await waitFor(() => expect(adapters.files.listPaths()).toEqual([]));
});

test('a confirmed photo is kept', async () => {
  const {adapters, onCapture} = await renderCamera({shouldConfirm: true});
  await pressButton('Take photo');

  await pressButton('Use photo');
  await screen.findByTestId('camera-view');

  expect(adapters.files.listPaths()).toEqual([`photos/${onCapture.mock.lastCall[0]}`]);
});
