import './controls.css';
import markup from './controls.html';
import { change, state } from './state';
import { describeStored } from './stored';

const part = (name) => document.getElementById(`demo-${name}`);

async function open() {
  for (const select of part('controls').querySelectorAll('select')) select.value = state[select.name];
  part('stored').replaceChildren();
  part('controls').showModal();
  part('stored').replaceChildren(...(await describeStored()));
}

async function copyTooLongText({ target }) {
  await navigator.clipboard.writeText('x'.repeat(1001));
  const note = Object.assign(document.createElement('output'), { textContent: ' (copied)' });
  target.append(note);
  setTimeout(() => note.remove(), 2000);
}

function startAfresh() {
  if (confirm('Erase all that was made in the demo, and bring the sample photos back?')) {
    location.replace('/demo/erase.html');
  }
}

export function showControls() {
  document.title += ' demo';
  document.body.insertAdjacentHTML('afterbegin', markup);
  part('open').onclick = open;
  part('copy').onclick = copyTooLongText;
  part('erase').onclick = startAfresh;
  part('controls').onchange = ({ target }) => change({ [target.name]: target.value });
}
