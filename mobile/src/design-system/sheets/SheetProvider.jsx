import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {SetSheetCountContext} from './sheetContexts';

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({children}) {
  const styles = useStyles();
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;

  return (
    <SetSheetCountContext.Provider value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext.Provider>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {flex: 1, backgroundColor: colors.background},
}));
