import { createFakePicker } from '../support/fakePicker';

const picker = createFakePicker('ImagePicker', 'fileName');

export const photoPicks = picker.picks;
export const launchImageLibraryAsync = jest.fn(({ allowsMultipleSelection }) =>
  picker.pick(allowsMultipleSelection),
);
