import { bundledFile } from '../../../support/fonts';

export const Inter_400Regular = bundledFile('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
