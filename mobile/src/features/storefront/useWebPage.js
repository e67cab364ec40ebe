import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {BackHandler} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsConnected} from '../../sync/connectionSlice';
import {getWebHost} from './getWebHost';
import {useLinkFilter} from './useLinkFilter';

const INITIAL_PAGE = {canGoBack: false, canGoForward: false};

/** Holds the state of one web view. Spread `viewProps` on it, and give it `viewKey` as its key. */
export function useWebPage() {
  const isConnected = useSelector(selectIsConnected);
  const filterLink = useLinkFilter();
  const viewRef = useRef(null);
  const [viewKey, setViewKey] = useState(0);
  const [page, setPage] = useState(INITIAL_PAGE);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const goBack = useCallback(() => {
    setHasFailed(false);
    viewRef.current.goBack();
  }, []);

  function goForward() {
    setHasFailed(false);
    viewRef.current.goForward();
  }

  /** Starts again at the first page with a new view, since a crashed one cannot reload. */
  function restartPage() {
    setHasFailed(false);
    setPage(INITIAL_PAGE);
    setProgress(0);
    setViewKey(key => key + 1);
  }

  const reloadPage = () => (hasFailed ? restartPage() : viewRef.current.reload());

  const restartIfFailed = useEffectEvent(() => hasFailed && restartPage());
  useEffect(() => {
    if (isConnected) restartIfFailed();
  }, [isConnected]);

  const canGoBack = isConnected && page.canGoBack;
  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack, goBack]),
  );

  return {
    isConnected,
    host: page.url ? getWebHost(page.url) : null,
    isBlank: !page.url && progress < 1,
    hasFailed,
    progress,
    canGoBack,
    canGoForward: isConnected && page.canGoForward,
    goBack,
    goForward,
    reload: reloadPage,
    viewKey,
    viewProps: {
      ref: viewRef,
      shouldLoadUrl: filterLink,
      onNavigationChange: setPage,
      onProgress: setProgress,
      onError: () => setHasFailed(true),
    },
  };
}
