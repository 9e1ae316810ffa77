// Some acceptance checks name a field or a file, which no screen shows.
import { storedPaths } from '../../../tests/browser/support/storedPaths';
import { remainingPhotos } from './standIns';
import { appRecords } from './state';

function element(tag, ...children) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

const folded = (title, text) => element('details', element('summary', title), element('pre', text));

const foldedList = (title, lines) => folded(`${title} (${lines.length})`, lines.join('\n'));

function foldedRecord([key, text]) {
  const record = JSON.parse(text);
  const [, name] = text.match(/"(?:title|value|name)":"(.{1,80}?)"/) ?? [];
  return folded(name ? `${key.split(':')[0]}: ${name}` : key, JSON.stringify(record, null, 2));
}

export async function describeStored() {
  const files = (await storedPaths()).filter((path) => path.startsWith('document/'));
  const photos = remainingPhotos().map(({ name }) => name);
  return [
    foldedList('Files', files),
    foldedList('Photo library', photos),
    ...appRecords().sort().map(foldedRecord),
  ];
}
