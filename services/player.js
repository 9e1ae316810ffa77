import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';

const END_MARGIN_SECONDS = 0.1;

/** Plays the sound at `uri` for as long as the calling component is mounted. */
export function usePlayer(uri) {
  const player = useAudioPlayer(uri ? { uri } : null, { updateInterval: 200 });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  // Without a tolerance of zero, iOS may land anywhere.
  const seekTo = (seconds) => player.seekTo(seconds, 0, 0);

  async function play() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (duration > 0 && currentTime >= duration - END_MARGIN_SECONDS) await seekTo(0);
    player.play();
  }

  return {
    playing,
    hasFailed: Boolean(error),
    position: currentTime,
    duration,
    play,
    pause: () => player.pause(),
    seekTo,
  };
}
