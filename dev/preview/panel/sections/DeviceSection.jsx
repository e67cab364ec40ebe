import {useEffect, useState} from 'react';
import {DEVICE_PROFILES} from '../../deviceProfiles.js';
import {SegmentedControl} from '../SegmentedControl.jsx';
import {Toggle} from '../Toggle.jsx';

const DEVICE_OPTIONS = Object.entries(DEVICE_PROFILES).map(([value, {label}]) => ({value, label}));

export function DeviceSection({adapters, settings, onChangeSettings}) {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => adapters.appState.setActive(isActive), [adapters, isActive]);

  return (
    <>
      <SegmentedControl
        label="Device"
        options={DEVICE_OPTIONS}
        value={settings.device}
        onChange={device => onChangeSettings({device})}
      />
      <Toggle
        label="200% text size"
        isOn={settings.textScale === 2}
        onChange={isOn => onChangeSettings({textScale: isOn ? 2 : 1})}
      />
      <Toggle label="App in the foreground" isOn={isActive} onChange={setIsActive} />
    </>
  );
}
