import {StyleSheet} from 'react-native';
import {PhotoPreview} from '../../media/PhotoPreview';

export function CardPhoto({style, ...previewProps}) {
  return (
    <PhotoPreview label="Business card photo" style={[styles.photo, style]} {...previewProps} />
  );
}

const styles = StyleSheet.create({photo: {width: '100%', maxWidth: 608, aspectRatio: 1.8}});
