import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from '../assets/css/themes.js';
import { selectTheme } from '../store/preferencesSlice.js';

const ThemeContext = createContext(LIGHT_THEME);

export const ThemeProvider = ({ children }) => {
  const preference = useSelector(selectTheme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
};

/** Returns `{tw, colors, isDark}` for the active color scheme. */
export function useTheme() {
  return useContext(ThemeContext);
}
