import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {createFakeMediaAdapters} from '../../dev/fakes/createFakeMediaAdapters';

test('a captured photo can be resized, stored and uploaded with the fakes', async () => {
  const {camera, files, imageResizer} = createFakeMediaAdapters();
  const ref = createRef();
  camera.selectImage(new Blob(['card bytes']));
  render(<camera.View ref={ref} isActive />);

  const capture = await ref.current.capturePhoto();
  const photo = await imageResizer.resizePhoto(capture.uri);
  const name = await files.storePhoto(photo.uri);
  const part = files.createUploadPart({uri: files.getPhotoUri(name), name, type: 'image/jpeg'});

  expect(await part.text()).toBe('card bytes');
});
