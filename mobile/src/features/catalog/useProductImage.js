import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {useMediaFile} from '../media/useMediaFile';
import {selectProductsFetchedAt} from './api';

/**
 * Returns a `useMediaFile` result. The image stays on the device, for the catalog offline.
 * A failed download repeats whenever the products are refreshed.
 */
export function useProductImage(path) {
  const image = useMediaFile(path, {area: 'public'});
  const productsFetchedAt = useSelector(selectProductsFetchedAt);

  const retryIfFailed = useEffectEvent(() => image.error && image.retry());
  useEffect(() => {
    retryIfFailed();
  }, [productsFetchedAt]);

  return image;
}
