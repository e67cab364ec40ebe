import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';

/** Shows `list` beside `detail` on a tablet, and `list` alone on a phone. */
export function SplitView({list, detail}) {
  const styles = useStyles();
  const {isTablet} = useLayout();

  return (
    <View style={styles.container}>
      <View style={isTablet ? styles.listPane : styles.fill}>{list}</View>
      {isTablet ? <View style={styles.fill}>{detail}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
  listPane: {
    width: '40%',
    minWidth: 320,
    maxWidth: 420,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  fill: {flex: 1},
}));
