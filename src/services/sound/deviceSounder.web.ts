import { Asset } from 'expo-asset';

import chime from '../../../assets/generated/chime.wav';
import type { Sounder } from './sounder';

// expo-audio's browser player hides it when the browser refuses to play, and the skipper must be told.
export const deviceSounder: Sounder = { chime: () => new Audio(Asset.fromModule(chime).uri).play() };
