import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {VisionCamera, useCameraDevice, usePhotoOutput} from 'react-native-vision-camera';
import {camera} from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {QHD_4_3: {width: 1944, height: 2592}},
  VisionCamera: {requestCameraPermission: async () => false},
  getDefaultCameraDevice: async () => undefined,
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => ({capturePhotoToFile: async () => ({filePath: '/tmp/card.jpg'})})),
}));

function renderView({hasTorch = true, ...props}) {
  useCameraDevice.mockReturnValue({hasTorch});
  render(<camera.View isActive {...props} />);
}

const getNativeCamera = () => screen.UNSAFE_getByType('Camera');

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports permission %s as %s', async (nativeStatus, expected) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await camera.getPermissionStatus()).toBe(expected);
});

test('reports a refused request as denied', async () => {
  expect(await camera.requestPermission()).toBe('denied');
});

test('reports a device without a back camera', async () => {
  expect(await camera.hasCamera()).toBe(false);
});

test('captures a JPEG and returns a file URI', async () => {
  const ref = createRef();
  renderView({ref});

  expect(await ref.current.capturePhoto()).toEqual({uri: 'file:///tmp/card.jpg'});
  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});

test('sets the torch only after the session has started', () => {
  renderView({isTorchOn: true});
  expect(getNativeCamera().props.torchMode).toBeUndefined();

  fireEvent(getNativeCamera(), 'started');

  expect(getNativeCamera().props.torchMode).toBe('on');
});

test('sets no torch mode on a device without a torch', () => {
  const onReady = jest.fn();
  renderView({hasTorch: false, onReady});

  fireEvent(getNativeCamera(), 'started');

  expect(onReady).toHaveBeenCalledWith({hasTorch: false});
  expect(getNativeCamera().props.torchMode).toBeUndefined();
});
