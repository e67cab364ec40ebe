import {useEffect, useState} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';

const MINUTE_MS = 60_000;

/** Returns the current time, updated on each minute and when the app returns to the foreground. */
export function useCurrentTime() {
  const {appState} = useAdapters();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  useEffect(() => appState.subscribe(() => setNow(new Date())), [appState]);

  return now;
}
