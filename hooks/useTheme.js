import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from '../constants/theme';

/** Gives what is inside it one of the palettes, whatever the system's theme. */
export const FixedPalette = createContext(null);

export function useColors() {
  const system = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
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
