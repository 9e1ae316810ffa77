/** Resolves to whether the text was copied. */
export { setStringAsync as copyText } from 'expo-clipboard';
