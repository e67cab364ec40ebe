import {useEffect, useState} from 'react';
import {PermissionControl} from '../PermissionControl.jsx';
import {SegmentedControl} from '../SegmentedControl.jsx';
import {Toggle} from '../Toggle.jsx';

export function CameraSection({adapters: {camera}}) {
  const [image, setImage] = useState(camera.sampleImages[0].uri);
  const [hasCamera, setHasCamera] = useState(true);
  const sampleOptions = camera.sampleImages.map(({name, uri}) => ({
    value: uri,
    label: name.split(' ')[0],
  }));

  useEffect(() => camera.selectImage(image), [camera, image]);
  useEffect(() => camera.setHasCamera(hasCamera), [camera, hasCamera]);

  return (
    <>
      <PermissionControl label="Camera permission" adapter={camera} />
      <SegmentedControl
        label="Sample card"
        options={sampleOptions}
        value={image}
        onChange={setImage}
      />
      <input
        type="file"
        accept="image/*"
        aria-label="Point the camera at a file"
        onChange={event => setImage(event.target.files[0] ?? image)}
      />
      <Toggle label="Device has a camera" isOn={hasCamera} onChange={setHasCamera} />
    </>
  );
}
