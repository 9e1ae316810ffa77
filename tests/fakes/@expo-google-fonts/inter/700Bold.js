import { bundledFile } from '../../../support/fonts';

export const Inter_700Bold = bundledFile('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
