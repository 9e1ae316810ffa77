import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { palettes } from '../constants/theme';

/** Gives what is inside it one of the palettes, whatever the system's theme. */
export const FixedPalette = createContext(null);

function watchScheme(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const systemPalette = () => (Appearance.getColorScheme() === 'dark' ? palettes.dark : palettes.light);

export function useColors() {
  // In a browser, useColorScheme misses a change that comes while its component mounts.
  const system = useSyncExternalStore(watchScheme, systemPalette);
  return useContext(FixedPalette) ?? system;
}

/** Makes a hook that gives the styles for the current palette. */
export function themedStyles(describe) {
  const sheets = new Map(
    Object.values(palettes).map((colors) => [colors, StyleSheet.create(describe(colors))]),
  );
  return function useStyles() {
    return sheets.get(useColors());
  };
}
