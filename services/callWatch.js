import { createAudioPlayer } from 'expo-audio';
import { SAMPLE_RATE } from '../config/recording';
import { wavHeader } from '../lib/audio/wav';
import { SCRATCH_FOLDER } from '../lib/locations';
import { uriOf, writeInPieces } from './files';

const SILENCE_PATH = `${SCRATCH_FOLDER}/silence.wav`;
const SILENCE_BYTES = 2 * SAMPLE_RATE;

/**
 * Android tells a recorder nothing about calls, but it pauses a player. So this loops silence and
 * calls `onCall` when that stops. An alarm or another app's sound does the same. Resolves to a
 * function that ends the watch.
 */
export async function watchForCalls(onCall) {
  await writeInPieces(SILENCE_PATH, async (write) => {
    await write(wavHeader(SAMPLE_RATE, SILENCE_BYTES));
    await write(new Uint8Array(SILENCE_BYTES));
  });
  const player = createAudioPlayer({ uri: await uriOf(SILENCE_PATH) }, { updateInterval: 60000 });
  let wasPlaying = false;
  const subscription = player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (wasPlaying && !playing) onCall();
    wasPlaying = playing;
  });
  player.loop = true;
  player.play();

  return () => {
    subscription.remove();
    // Pausing gives the audio focus back; removing keeps the end of a call from restarting it.
    player.pause();
    player.remove();
    player.release();
  };
}
