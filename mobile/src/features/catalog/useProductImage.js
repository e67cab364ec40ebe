import {useMediaFile} from '../media/useMediaFile';

/** Returns a `useMediaFile` result. The image stays on the device, for the catalog offline. */
export function useProductImage(path) {
  return useMediaFile(path, {area: 'public'});
}
