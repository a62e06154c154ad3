import { loadPlaces } from '../../store/placeStore';
import type { Area } from '../area';

export const logbook: Area = { start: loadPlaces };
