/** The Skia module: `Skia` and its enums. It is large, so it loads on first use. */
export const loadSkia = () => import('@shopify/react-native-skia');
