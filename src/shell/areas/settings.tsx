import { loadPlaces } from '../../store/placeStore';
import type { Area } from '../area';

export const settings: Area = { start: loadPlaces };
