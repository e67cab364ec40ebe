import {useEffect, useState} from 'react';
import {SegmentedControl} from './SegmentedControl.jsx';

const STATUS_OPTIONS = [
  {value: 'undetermined', label: 'Not asked'},
  {value: 'granted', label: 'Allowed'},
  {value: 'denied', label: 'Denied'},
];

/** Sets the permission status of `adapter`, a fake with `setPermissionStatus`. */
export function PermissionControl({label, adapter}) {
  const [status, setStatus] = useState('undetermined');

  useEffect(() => adapter.setPermissionStatus(status), [adapter, status]);

  return (
    <SegmentedControl label={label} options={STATUS_OPTIONS} value={status} onChange={setStatus} />
  );
}
