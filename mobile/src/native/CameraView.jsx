import {useImperativeHandle, useMemo, useState} from 'react';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {toFileUri} from './filePaths';

export function CameraView({ref, isActive, isTorchOn = false, onReady, onError, style}) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
        return {uri: toFileUri(filePath)};
      },
    }),
    [photoOutput],
  );

  if (!device) return null;

  function handleStarted() {
    setIsRunning(true);
    onReady?.({hasTorch: device.hasTorch});
  }

  // Setting any torch mode is an error on a stopped session or a device without a torch.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      enableNativeTapToFocusGesture
      device={device}
      isActive={isActive}
      outputs={outputs}
      resizeMode="cover"
      style={style}
      torchMode={canSetTorch ? torchMode : undefined}
      onError={onError}
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
    />
  );
}
