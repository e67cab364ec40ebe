import {StatusBar, useColorScheme} from 'react-native';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SheetProvider} from './sheets/SheetProvider';
import {darkTheme, lightTheme} from './theme/themes';
import {ThemeContext} from './theme/useTheme';
import {ToastProvider} from './toast/ToastProvider';

/** `colorScheme` is 'system', 'light' or 'dark'. */
export function DesignSystemProvider({colorScheme = 'system', children}) {
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';

  return (
    <ThemeContext.Provider value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <KeyboardProvider>
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
      </KeyboardProvider>
    </ThemeContext.Provider>
  );
}
