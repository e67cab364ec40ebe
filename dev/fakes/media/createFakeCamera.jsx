import {useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore} from 'react';
import {createObservableValue} from '../createObservableValue.js';
import {createBlobUri} from './blobUris.js';
import {createFakePermission} from './createFakePermission.js';
import {fetchBlob} from './fetchBlob.js';
import {Viewfinder} from './Viewfinder.jsx';

/** The camera points at one image: the first of `sampleImages` until `selectImage` is called. */
export function createFakeCamera({sampleImages = []} = {}) {
  const scene = createObservableValue({uri: sampleImages[0]?.uri});
  const errorListeners = new Set();
  let hasCamera = true;
  let shouldFailNextCapture = false;

  async function capturePhoto(isActive) {
    const {uri, blob} = scene.getValue();
    if (!isActive) throw new Error('capturePhoto requires isActive to be true');
    if (!uri) throw new Error('capturePhoto requires sampleImages or a call of selectImage');
    if (shouldFailNextCapture) {
      shouldFailNextCapture = false;
      throw new Error('Simulated capture failure');
    }
    return {uri: createBlobUri(blob ?? (await fetchBlob(uri)))};
  }

  function FakeCameraView({ref, isActive, isTorchOn, onReady, onError, style}) {
    const {uri} = useSyncExternalStore(scene.subscribe, scene.getValue);
    const reportReady = useEffectEvent(() => onReady?.({hasTorch: true}));

    useImperativeHandle(ref, () => ({capturePhoto: () => capturePhoto(isActive)}), [isActive]);
    useEffect(() => {
      if (isActive) reportReady();
    }, [isActive]);
    useEffect(() => {
      errorListeners.add(onError);
      return () => errorListeners.delete(onError);
    }, [onError]);

    return <Viewfinder uri={isActive ? uri : null} isTorchOn={isTorchOn} style={style} />;
  }

  return {
    ...createFakePermission(),
    View: FakeCameraView,
    hasCamera: async () => hasCamera,

    sampleImages,
    selectImage(image) {
      scene.setValue(
        typeof image === 'string' ? {uri: image} : {uri: createBlobUri(image), blob: image},
      );
    },
    setHasCamera(nextHasCamera) {
      hasCamera = nextHasCamera;
    },
    failSession() {
      errorListeners.forEach(listener => listener?.(new Error('Simulated camera failure')));
    },
    failNextCapture() {
      shouldFailNextCapture = true;
    },
  };
}
