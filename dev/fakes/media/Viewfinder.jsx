import {StyleSheet, View} from 'react-native';
import {FILL_STYLE} from './fillStyle.js';

// A blurred copy fills the margins, so a landscape photo reads as a scene in a portrait frame.
const BACKDROP_STYLE = {
  ...FILL_STYLE,
  objectFit: 'cover',
  filter: 'blur(40px) brightness(0.45)',
  transform: 'scale(1.3)',
};
const SUBJECT_STYLE = {
  position: 'absolute',
  inset: 0,
  margin: 'auto',
  maxWidth: '100%',
  maxHeight: '100%',
  maskImage: 'linear-gradient(transparent, black 8%, black 92%, transparent)',
};
const TORCH_STYLE = {...FILL_STYLE, background: 'radial-gradient(#FFF8E055, transparent 70%)'};

export function Viewfinder({uri, isTorchOn, style}) {
  return (
    <View testID="camera-view" style={[styles.container, style]}>
      {uri ? (
        <>
          <img alt="" src={uri} style={BACKDROP_STYLE} />
          <img alt="" src={uri} style={SUBJECT_STYLE} />
          {isTorchOn ? <div style={TORCH_STYLE} /> : null}
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {backgroundColor: 'black', overflow: 'hidden'},
});
