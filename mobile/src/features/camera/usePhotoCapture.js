import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {discardPhoto} from '../../sync/discardPhoto';
import {logError} from '../../utils/logError';
import {recordCapturedPhoto} from './capturedPhotos';

async function captureToStorage({files, imageResizer}, cameraView) {
  const original = await cameraView.capturePhoto();
  try {
    const resized = await imageResizer.resizePhoto(original.uri);
    return await files.storePhoto(resized.uri);
  } finally {
    files.removeTemporaryFile(original.uri).catch(error => logError('remove a capture', error));
  }
}

/** Takes, resizes and stores a photo from the view in `cameraRef`, then calls `onStored(fileName)`. */
export function usePhotoCapture(onStored) {
  const adapters = useAdapters();
  const dispatch = useDispatch();
  const cameraRef = useRef(null);
  const isMountedRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function capturePhoto() {
    setIsCapturing(true);
    setHasFailed(false);
    adapters.haptics.trigger('selection');
    try {
      const fileName = await captureToStorage(adapters, cameraRef.current);
      await dispatch(recordCapturedPhoto(fileName)).catch(error => logError('list a photo', error));
      if (isMountedRef.current) onStored(fileName);
      else await discardPhoto(adapters.files, fileName);
    } catch (error) {
      logError('take a photo', error);
      setHasFailed(true);
    }
    setIsCapturing(false);
  }

  return {cameraRef, isCapturing, hasFailed, capturePhoto};
}
