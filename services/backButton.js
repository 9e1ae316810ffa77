import { BackHandler } from 'react-native';

/** Takes over Android's Back until the returned function is called. The newest handler wins. */
export function interceptBack(handler) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
