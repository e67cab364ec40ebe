import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {getMediaSource} from './mediaRequests';

/**
 * Returns a stable `{uri, headers}` for an image or a player, or null without a `path`.
 * The token in it is not renewed, so a file that is not public belongs in `useMediaFile`.
 */
export function useMediaSource(path) {
  const dispatch = useDispatch();
  return useMemo(() => (path ? dispatch(getMediaSource(path)) : null), [dispatch, path]);
}
