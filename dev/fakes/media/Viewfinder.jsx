import {StyleSheet, View} from 'react-native';
import {FILL_STYLE} from './fillStyle.js';

// The photo's top edge, stretched, continues the desk into the margins of a portrait frame.
const BACKDROP_STYLE = {
  ...FILL_STYLE,
  backgroundSize: '100% 1500%',
  filter: 'blur(6px) brightness(0.85)',
  transform: 'scale(1.1)',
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
          <div style={{...BACKDROP_STYLE, backgroundImage: `url("${uri}")`}} />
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
