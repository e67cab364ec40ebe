import {useEffect, useRef} from 'react';
import {useAdapters} from '../../adapters/AdaptersContext';
import {discardPhoto} from '../../sync/discardPhoto';

/** Removes the stored photo `fileName` on unmount, unless `setIsKept(true)` was the last call. */
export function useUnsavedPhoto(fileName) {
  const {files} = useAdapters();
  const isKeptRef = useRef(false);

  useEffect(
    () => () => {
      if (!isKeptRef.current) discardPhoto(files, fileName);
    },
    [fileName, files],
  );

  function setIsKept(isKept) {
    isKeptRef.current = isKept;
  }

  return {uri: files.getPhotoUri(fileName), setIsKept};
}
