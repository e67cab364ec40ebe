import {Image, StyleSheet} from 'react-native';
import {Button, Grid} from '../../design-system';
import {CameraFrame} from './CameraFrame';
import {useUnsavedPhoto} from './useUnsavedPhoto';

export function PhotoConfirmation({title, fileName, onAccept, onRetake, onClose}) {
  const {uri, setIsKept} = useUnsavedPhoto(fileName);

  function acceptPhoto() {
    setIsKept(true);
    onAccept();
  }

  const controls = (
    <Grid>
      <Button variant="surface" label="Retake" onPress={onRetake} />
      <Button variant="accent" label="Use photo" onPress={acceptPhoto} />
    </Grid>
  );

  return (
    <CameraFrame title={title} onClose={onClose} controls={controls}>
      <Image
        accessible
        aria-label="The photo you took"
        source={{uri}}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </CameraFrame>
  );
}
