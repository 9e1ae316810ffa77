// The recording under way. Commands run one after another, so taps and system events cannot cross.
import pLimit from 'p-limit';
import { MAX_RECORDING_SECONDS, METER } from '../../config/recording';
import { secondsOf } from '../../lib/audio/tracks';
import { describeError, isDiskFull } from '../../lib/errors';
import { clamp, totalOf } from '../../lib/numbers';
import { strings } from '../../locales';
import { openMicrophone, requestMicrophone } from '../../services/microphone';
import { showToast } from '../../stores/overlays';
import { FRESH_RECORDER, useRecorder } from '../../stores/recordings';
import { readTracks } from './audioFiles';
import { saveLeftoverTakes, saveTake } from './saveTake';
import { collectParts, holdReserve, newTake } from './takes';

const text = strings.recording.recorder;
const inTurn = pLimit(1);
const show = useRecorder.setState;

let take = null;
let closeMicrophone = null;
let earlierSeconds = 0;

const isAtLimit = () => earlierSeconds >= MAX_RECORDING_SECONDS - 1;

async function listen() {
  const { granted, worksWhileLocked } = await requestMicrophone();
  if (!granted) return show({ phase: 'denied' });
  if (!take) {
    await saveLeftoverTakes();
    take = newTake();
  }
  await holdReserve(take);

  let lastHeardAt = 0;
  const close = await openMicrophone({
    maxSeconds: MAX_RECORDING_SECONDS - earlierSeconds,
    worksWhileLocked,
    onEnd: (reason) => inTurn(() => closeMicrophone === close && endStretch(reason)),
    onReading({ seconds, decibels }) {
      if (decibels > METER.noSignalDb) lastHeardAt = seconds;
      show({
        seconds: earlierSeconds + seconds,
        level: clamp(1 - decibels / METER.floorDb, 0, 1),
        hearsNothing: seconds - lastHeardAt >= METER.noSignalSeconds,
      });
    },
  });
  closeMicrophone = close;
  return show({ phase: 'recording', notice: null, worksWhileLocked });
}

async function stopListening() {
  const close = closeMicrophone;
  closeMicrophone = null;
  // Whatever reached the file is kept, however the recorder ends.
  await close?.().catch(() => {});
  show({ level: 0, hearsNothing: false });
  earlierSeconds += totalOf(await readTracks(await collectParts(take)), secondsOf);
  show({ seconds: earlierSeconds });
}

function toastFor(saved, reason) {
  if (saved.length === 0) return { tone: 'primary', title: text.nothingRecorded };
  if (saved.length > 1) return { tone: 'primary', title: text.savedInParts(saved.length) };
  if (reason === 'failed') return { tone: 'error', title: text.cutShort };
  return isAtLimit() ? { tone: 'primary', title: text.limitReached } : { title: text.saved };
}

async function save(reason) {
  if (!take) return show({ phase: 'ended' });
  show({ phase: 'saving', notice: null });
  try {
    await stopListening();
    const saved = await saveTake(take);
    take = null;
    showToast(toastFor(saved, reason));
    return show({ phase: 'ended', savedId: saved[0]?.id ?? null });
  } catch (error) {
    return show({ phase: 'unsaved', notice: { tone: 'error', message: text.unsaved(describeError(error)) } });
  }
}

async function endStretch(reason) {
  if (reason === 'stopped' || reason === 'failed') return save(reason);
  try {
    await stopListening();
  } catch {
    return save('failed');
  }
  if (isAtLimit()) return save();
  const notice = reason === 'interrupted' ? { tone: 'warning', message: text.interrupted } : null;
  return show({ phase: 'paused', notice });
}

/** Starts, or resumes after a pause or a refused permission. */
export const record = () =>
  inTurn(async () => {
    if (!['starting', 'denied', 'paused'].includes(useRecorder.getState().phase)) return;
    await listen().catch((error) => {
      const message = isDiskFull(error) ? describeError(error) : text.cannotStart;
      show({ phase: 'paused', notice: { tone: 'error', message } });
    });
  });

export const pauseRecording = () => inTurn(() => closeMicrophone && endStretch('paused'));

export const stopRecording = () => inTurn(() => useRecorder.getState().phase !== 'ended' && save());

/** Saves anything still under way and readies the recorder for its next use. */
export const closeRecorder = () =>
  inTurn(async () => {
    await save();
    const { phase, notice } = useRecorder.getState();
    if (phase === 'unsaved') showToast({ tone: 'error', title: notice.message });
    take = null;
    earlierSeconds = 0;
    show(FRESH_RECORDER);
  });

/** For launch. A take under way has dealt with earlier ones already, and must be left alone. */
export const saveEarlierTakes = () => inTurn(() => (take ? { saved: [], errors: [] } : saveLeftoverTakes()));
