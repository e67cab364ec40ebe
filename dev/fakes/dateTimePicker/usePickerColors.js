import {useColorScheme} from 'react-native';

// The real picker is drawn by the system, so the fake uses system colours and not the app's theme.
const LIGHT_COLORS = {surface: '#FFFFFF', field: '#EFEFF4', text: '#111114', tint: '#0A62D0'};
const DARK_COLORS = {surface: '#232326', field: '#38383D', text: '#F5F5F7', tint: '#6CB2FF'};

export function usePickerColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
