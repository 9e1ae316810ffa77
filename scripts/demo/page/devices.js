// A camera and a microphone for a computer that has none. The app's own decoder and recorder work on them.
import { code } from './samples';
import { state } from './state';

const FRAME = { width: 960, height: 720 };
const FRAME_MS = 100;

/** Calls `work` for as long as the stream is in use, then `release`. Stopping a track sends no event. */
function whileLive(stream, work, release) {
  const [track] = stream.getTracks();
  const timer = setInterval(() => {
    if (track.readyState === 'live') return work();
    clearInterval(timer);
    release?.();
  }, FRAME_MS);
  return stream;
}

async function filmOfCode() {
  const picture = Object.assign(new Image(), { src: code.path });
  await picture.decode();
  const canvas = Object.assign(document.createElement('canvas'), FRAME);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'silver';
  let wasRead = false;
  return whileLive(canvas.captureStream(), () => {
    pen.fillRect(0, 0, FRAME.width, FRAME.height);
    // As a person lowers the phone. A code that stayed in view would open its result again and again.
    wasRead ||= !!document.querySelector('#root [role=dialog]');
    if (wasRead) return;
    pen.drawImage(picture, (FRAME.width - picture.width) / 2, (FRAME.height - picture.height) / 2);
  });
}

function tune() {
  const notes = [262, 330, 392, 523, 392, 330];
  const context = new AudioContext();
  const [voice, volume] = [new OscillatorNode(context), new GainNode(context, { gain: 0 })];
  const { stream } = voice.connect(volume).connect(context.createMediaStreamDestination());
  voice.start();
  const play = () => {
    const beats = 2 * context.currentTime;
    voice.frequency.value = notes[Math.floor(beats) % notes.length];
    volume.gain.setTargetAtTime(0.25 * (1 - (beats % 1)), context.currentTime, 0.03);
  };
  return whileLive(stream, play, () => context.close());
}

export function connectDevices() {
  const { mediaDevices, permissions } = navigator;
  const realStream = mediaDevices.getUserMedia.bind(mediaDevices);
  const realPermission = permissions.query.bind(permissions);

  mediaDevices.getUserMedia = async (wanted) => {
    const source = wanted.video ? state.camera : state.microphone;
    if (source === 'denied') throw new DOMException('Permission denied', 'NotAllowedError');
    if (source === 'real') return realStream(wanted);
    return wanted.video ? filmOfCode() : tune();
  };
  permissions.query = async (permission) => {
    const answer = { sample: 'granted', denied: 'denied' }[state[permission.name]];
    return answer ? { state: answer } : realPermission(permission);
  };
}
