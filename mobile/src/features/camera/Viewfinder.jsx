import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useAdapters} from '../../adapters/AdaptersContext';
import {Banner, IconButton, Stack, Text, Touchable} from '../../design-system';
import {FlashlightIcon, FlashlightOffIcon} from '../../design-system/icons';
import {selectIsAppActive} from '../../sync/connectionSlice';
import {CameraFrame} from './CameraFrame';
import {CaptureGuide} from './CaptureGuide';
import {ShutterButton} from './ShutterButton';
import {usePhotoCapture} from './usePhotoCapture';

export function Viewfinder({title, hint, guideAspectRatio, fallback, onStored, onError, onClose}) {
  const {camera} = useAdapters();
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const {cameraRef, isCapturing, hasFailed, capturePhoto} = usePhotoCapture(onStored);
  const [capabilities, setCapabilities] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isActive = isFocused && isAppActive;

  const cameraView = (
    <camera.View
      ref={cameraRef}
      isActive={isActive}
      isTorchOn={isTorchOn}
      onReady={setCapabilities}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
  const torchButton = (
    <IconButton
      variant="overlay"
      icon={isTorchOn ? FlashlightIcon : FlashlightOffIcon}
      color={isTorchOn ? 'accent' : 'onMedia'}
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const controls = (
    <Stack align="center">
      <Text variant="secondary" color="onMedia" align="center" maxFontSizeMultiplier={1.5}>
        {hint}
      </Text>
      <ShutterButton
        isCapturing={isCapturing}
        isDisabled={!isActive || !capabilities}
        onPress={capturePhoto}
      />
      {fallback ? (
        <Touchable onPress={fallback.onPress} style={styles.fallback}>
          <Text variant="bodyBold" color="onMedia" maxFontSizeMultiplier={1.5}>
            {fallback.label}
          </Text>
        </Touchable>
      ) : null}
    </Stack>
  );

  return (
    <CameraFrame
      title={title}
      onClose={onClose}
      action={capabilities?.hasTorch ? torchButton : null}
      controls={controls}>
      {cameraView}
      {guideAspectRatio ? <CaptureGuide aspectRatio={guideAspectRatio} /> : null}
      {/* A toast would cover the shutter. */}
      {hasFailed ? (
        <View style={styles.failure}>
          <Banner tone="error" message="Could not take the photo. Try again." />
        </View>
      ) : null}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  failure: {width: '100%', maxWidth: 420, alignSelf: 'center', padding: 16},
  fallback: {minHeight: 44, justifyContent: 'center', marginVertical: -8},
});
