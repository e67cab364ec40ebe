import {StyleSheet, View} from 'react-native';
import {UserIcon} from '../icons';
import {useTheme} from '../theme/useTheme';
import {tones} from '../tokens/colors';
import {radius} from '../tokens/radius';
import {fonts} from '../tokens/typography';
import {Icon} from './Icon';
import {Text} from './Text';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning'];
const HASH_MODULUS = 1009;

function getInitials(name) {
  const words = name.split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(word => Array.from(word)[0].toUpperCase()).join('');
}

function getToneForName(name) {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

export function Avatar({name, size = 44, tone}) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone ?? getToneForName(name ?? '')];
  const initials = getInitials(name ?? '');
  const fontSize = Math.max(11, Math.round(size * 0.34));

  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor: colors[background]}]}>
      {initials ? (
        <Text
          color={foreground}
          allowFontScaling={false}
          style={[styles.initials, {fontSize, lineHeight: fontSize * 1.3}]}>
          {initials}
        </Text>
      ) : (
        <Icon icon={UserIcon} size={size / 2} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill},
  initials: {fontFamily: fonts.bold},
});
