import {VisionCamera, getDefaultCameraDevice} from 'react-native-vision-camera';
import {CameraView} from './CameraView';

const STATUS_BY_NATIVE_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const camera = {
  View: CameraView,

  async getPermissionStatus() {
    return STATUS_BY_NATIVE_STATUS[VisionCamera.cameraPermissionStatus];
  },

  async requestPermission() {
    return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
  },

  async hasCamera() {
    return Boolean(await getDefaultCameraDevice('back'));
  },
};
