import {useEffect, useEffectEvent, useRef} from 'react';
import {useAdapters} from '../../adapters/AdaptersContext';
import {discardPhoto} from '../../sync/discardPhoto';

/**
 * Removes the stored photo `fileName` on unmount, unless `setIsKept(true)` was the last call or
 * `shouldKeep()` returns true at that time.
 */
export function useUnsavedPhoto(fileName, shouldKeep) {
  const {files} = useAdapters();
  const isKeptRef = useRef(false);

  const isPhotoNeeded = useEffectEvent(() => isKeptRef.current || shouldKeep?.());
  useEffect(
    () => () => {
      if (!isPhotoNeeded()) discardPhoto(files, fileName);
    },
    [fileName, files],
  );

  function setIsKept(isKept) {
    isKeptRef.current = isKept;
  }

  return {uri: files.getPhotoUri(fileName), setIsKept};
}
