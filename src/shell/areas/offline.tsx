import { loadRegions } from '../../store/regionStore';
import type { Area } from '../area';

export const offline: Area = { start: loadRegions };
