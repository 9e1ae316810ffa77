import { useWindowDimensions } from 'react-native';
import { SMALL_PHONE } from '../constants/theme';

/** Whether decorations should give up their room. Large system text makes any phone smaller. */
export function useIsSmallPhone() {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < SMALL_PHONE.width || height / fontScale < SMALL_PHONE.height;
}
