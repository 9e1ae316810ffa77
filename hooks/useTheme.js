import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from '../constants/theme';

export const useColors = () => (useColorScheme() === 'dark' ? palettes.dark : palettes.light);

/** Makes a hook that gives the styles for the current palette. */
export function themedStyles(describe) {
  const sheets = new Map(
    Object.values(palettes).map((colors) => [colors, StyleSheet.create(describe(colors))]),
  );
  return function useStyles() {
    return sheets.get(useColors());
  };
}
