import {View} from 'react-native';
import {spacing} from '../tokens/spacing';

export function Stack({gap = 'md', padding, align, justify, flex, style, ...viewProps}) {
  const layoutStyle = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}
