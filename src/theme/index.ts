import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Colors, type Scheme } from './colors';

export { MAP_INK, PALETTES, type Colors, type Scheme } from './colors';
export * from './metrics';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return PALETTES[useContext(SchemeContext)];
}

/** Returns a hook for a style sheet that follows the theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useContext(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
