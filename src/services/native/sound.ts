import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { SoundService } from '../Services';

const SPIN_SOUND_FILE_NAME = 'spin.mp3';

/** Longer than the clip and its load time. */
const PLAYBACK_TIMEOUT_MS = 6000;

function playSpinSound(): () => void {
  let isStopped = false;

  // iOS pauses the clip during a call or an alarm and would resume it long after the spin.
  const timer = setTimeout(stopPlayback, PLAYBACK_TIMEOUT_MS);

  // Each spin loads its own clip, because Android ignores `play` on a clip that is playing.
  const clip = new Sound(SPIN_SOUND_FILE_NAME, Sound.MAIN_BUNDLE, loadError => {
    if (loadError || isStopped) {
      stopPlayback();
    } else {
      clip.play(stopPlayback);
    }
  });

  function stopPlayback(): void {
    isStopped = true;
    clearTimeout(timer);
    // Stops and frees a loaded clip. Has no effect on one that is still loading.
    clip.release();
  }

  return stopPlayback;
}

export function createSoundService(): SoundService {
  // Ambient obeys silent mode. On iOS it always mixes with other audio, and `mixWithOthers` adds a
  // Bluetooth option that the category rejects. Android needs the flag to leave audio focus alone.
  const mixWithOthers = Platform.OS === 'android';
  Sound.setCategory('Ambient', mixWithOthers);

  return { playSpinSound };
}
