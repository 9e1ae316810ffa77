// The source that Metro bundles. In the compiled copy that Jest would pick, some gestures are no worklets.
export { default } from 'react-native-gesture-handler/src/components/ReanimatedSwipeable';
