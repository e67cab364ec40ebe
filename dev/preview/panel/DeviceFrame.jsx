import {useEffect, useRef, useState} from 'react';
import {DEVICE_PROFILES} from '../deviceProfiles.js';
import {buildDevicePath} from '../deviceSettings.js';

const MARGIN = 56;

/** Runs the app in an iframe, because it lays itself out by the size of its window. */
export function DeviceFrame({settings, onStart}) {
  const {width, height} = DEVICE_PROFILES[settings.device];
  const stageRef = useRef(null);
  const [stageSize, setStageSize] = useState({width: Infinity, height: Infinity});
  const scale = Math.min(
    1,
    (stageSize.width - MARGIN) / width,
    (stageSize.height - MARGIN) / height,
  );

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setStageSize(entry.contentRect));
    observer.observe(stageRef.current);
    return () => observer.disconnect();
  }, []);

  return (
    <main ref={stageRef}>
      <iframe
        title="Sunward"
        data-device={settings.device}
        src={buildDevicePath(settings)}
        style={{width, height, scale: String(scale)}}
        onLoad={event => onStart(event.target.contentWindow.sunward?.adapters)}
      />
    </main>
  );
}
