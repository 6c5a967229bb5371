import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from '../assets/css/themes.js';
import { selectTheme } from '../store/preferencesSlice.js';
import { useDevice } from './DeviceContext.js';

const ThemeContext = createContext(LIGHT_THEME);

export const ThemeProvider = ({ children }) => {
  const { system } = useDevice();
  const preference = useSelector(selectTheme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  // Native controls and system bars do not read this context.
  useEffect(() => {
    system.setTheme(preference);
  }, [preference, system]);

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
};

/** Returns `{tw, colors, isDark}` for the active color scheme. */
export function useTheme() {
  return useContext(ThemeContext);
}
