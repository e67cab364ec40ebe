import {useEffect, useState} from 'react';
import {SegmentedControl} from './SegmentedControl.jsx';

const POLL_INTERVAL_MS = 300;
const STATUS_OPTIONS = [
  {value: 'undetermined', label: 'Not asked'},
  {value: 'granted', label: 'Allowed'},
  {value: 'denied', label: 'Denied'},
];

/** Shows and sets the permission of a fake, which the app can also change by requesting it. */
export function PermissionControl({label, adapter}) {
  const [status, setStatus] = useState();

  useEffect(() => {
    const timer = setInterval(
      () => adapter.getPermissionStatus().then(setStatus),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [adapter]);

  return (
    <SegmentedControl
      label={label}
      options={STATUS_OPTIONS}
      value={status}
      onChange={adapter.setPermissionStatus}
    />
  );
}
