import {useEffect, useState} from 'react';
import {MODE_PATH_PREFIX} from '../../../proxy/proxyModes.js';
import {SegmentedControl} from '../SegmentedControl.jsx';

const MODE_OPTIONS = [
  {value: 'online', label: 'Online'},
  {value: 'offline', label: 'Offline'},
  {value: 'slow', label: 'Slow'},
  {value: 'serverError', label: 'Error 503'},
];

export function ConnectionSection({adapters, settings}) {
  const [mode, setMode] = useState('online');

  useEffect(() => {
    fetch(`${settings.apiUrl}${MODE_PATH_PREFIX}${mode}`, {method: 'PUT'}).then(() =>
      adapters.network.setConnected(mode !== 'offline'),
    );
  }, [adapters, mode, settings.apiUrl]);

  return (
    <SegmentedControl label="Connection" options={MODE_OPTIONS} value={mode} onChange={setMode} />
  );
}
