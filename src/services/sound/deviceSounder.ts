import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import chime from '../../../assets/generated/chime.wav';
import type { Sounder } from './sounder';

let player: AudioPlayer | undefined;

export const deviceSounder: Sounder = {
  async chime() {
    // A device that cannot vibrate must still sound.
    notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (player) await player.seekTo(0);
    (player ??= createAudioPlayer(chime)).play();
  },
};
