import { Platform } from 'react-native';
import { createFakePicker } from '../support/fakePicker';

const picker = createFakePicker('DocumentPicker', 'name');

export const filePicks = picker.picks;
export const getDocumentAsync = ({ multiple, copyToCacheDirectory = true }) =>
  picker.pick(multiple, { givesOriginals: Platform.OS === 'android' && !copyToCacheDirectory });
