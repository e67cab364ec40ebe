import {useEffect, useState} from 'react';
import {Toggle} from '../Toggle.jsx';

const POLL_INTERVAL_MS = 300;

export function LinksSection({adapters: {links}}) {
  const [lastUrl, setLastUrl] = useState();
  const [hasDialer, setHasDialer] = useState(true);

  useEffect(() => {
    const timer = setInterval(() => setLastUrl(links.openedUrls.at(-1)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [links]);

  useEffect(() => links.setDialerAvailable(hasDialer), [links, hasDialer]);

  return (
    <>
      <output>{lastUrl ?? 'None yet'}</output>
      <Toggle label="Device has a dialer" isOn={hasDialer} onChange={setHasDialer} />
    </>
  );
}
