import {createContext, useContext} from 'react';
import {lightTheme} from './themes';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}
