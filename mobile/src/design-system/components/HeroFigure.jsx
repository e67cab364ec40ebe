import {StyleSheet, View} from 'react-native';
import {typography} from '../tokens/typography';
import {Text} from './Text';

// The longest figure that fits beside the sun at the hero size.
const MAX_HERO_LENGTH = 10;

/** The main figure of a `HeroCard`. A long one shrinks, and the card keeps its height. */
export function HeroFigure({children}) {
  return (
    <View style={styles.figure}>
      <Text
        variant={children.length > MAX_HERO_LENGTH ? 'figure' : 'hero'}
        color="onHero"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {minHeight: typography.hero.lineHeight, justifyContent: 'center'},
});
