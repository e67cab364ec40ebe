import {View} from 'react-native';
import {CheckIcon} from '../icons';
import {createThemedStyles} from '../theme/createThemedStyles';
import {Icon} from './Icon';

/** The drawn part of a 'radio' or 'checkbox'. The enclosing control carries the role and state. */
export function SelectionMark({type = 'checkbox', isSelected}) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[type], isSelected && styles.selected]}>
      {isSelected ? <Icon icon={CheckIcon} size={15} color="onPrimary" /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  radio: {borderRadius: radius.pill},
  checkbox: {borderRadius: radius.sm},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
