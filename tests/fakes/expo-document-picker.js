import { createFakePicker } from '../support/fakePicker';

const picker = createFakePicker('DocumentPicker', 'name');

export const filePicks = picker.picks;
export const getDocumentAsync = ({ multiple }) => picker.pick(multiple);
