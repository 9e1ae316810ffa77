import { createFakePicker } from '../support/fakePicker';

const picker = createFakePicker('ImagePicker', 'fileName');

export const photoPicks = picker.picks;
export const launchImageLibraryAsync = ({ allowsMultipleSelection }) => picker.pick(allowsMultipleSelection);
