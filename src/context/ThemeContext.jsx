import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { StatusBar, StyleSheet, View, useColorScheme } from 'react-native';
import { FIXED_COLORS, PALETTES, SHADOWS } from '../constants/tokens.js';

const SHADOW_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SHADOWS).map(([level, boxShadow]) => [level, { boxShadow }]),
  ),
);

const buildTheme = name => ({
  isDark: name === 'dark',
  colors: { ...FIXED_COLORS, ...PALETTES[name] },
  // Styles by name. In the dark a card has a rim instead.
  shadows: name === 'dark' ? {} : SHADOW_STYLES,
  variables: vars(PALETTES[name]),
});

const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** Gives colour classes their values. A modal needs its own, being outside the page. */
export const ThemeScope = ({ className = '', children }) => (
  <View className={`flex-1 ${className}`} style={useTheme().variables}>
    {children}
  </View>
);

// The theme is ours alone: Appearance.setColorScheme crashes under CarPlay.
export const ThemeProvider = ({ choice, children }) => {
  const system = useColorScheme();
  const theme = THEMES[choice] ?? THEMES[system] ?? THEMES.light;

  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext.Provider>
  );
};
