import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {getMediaSource} from './mediaRequests';

/**
 * Returns a stable `{uri, headers}` for a player that streams `path`.
 * The token in it is not renewed, so a file that can be downloaded belongs in `useMediaFile`.
 */
export function useMediaSource(path) {
  const dispatch = useDispatch();
  return useMemo(() => dispatch(getMediaSource(path)), [dispatch, path]);
}
