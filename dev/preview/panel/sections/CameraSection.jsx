import {PermissionControl} from '../PermissionControl.jsx';

export function CameraSection({adapters: {camera}}) {
  function handleFileChange({target}) {
    if (target.files.length > 0) camera.selectImage(target.files[0]);
  }

  return (
    <>
      <PermissionControl label="Camera permission" adapter={camera} />
      <label className="row">
        Sample card
        <select onChange={event => camera.selectImage(event.target.value)}>
          {camera.sampleImages.map(({name, uri}) => (
            <option key={uri} value={uri}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <label className="row">
        Your own photo
        <input type="file" accept="image/*" onChange={handleFileChange} />
      </label>
    </>
  );
}
