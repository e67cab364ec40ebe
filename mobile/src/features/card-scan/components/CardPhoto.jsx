import {StyleSheet} from 'react-native';
import {PhotoPreview} from '../../media/PhotoPreview';

export function CardPhoto(previewProps) {
  return <PhotoPreview label="Business card photo" style={styles.photo} {...previewProps} />;
}

const styles = StyleSheet.create({photo: {width: '100%', maxWidth: 608, aspectRatio: 1.8}});
