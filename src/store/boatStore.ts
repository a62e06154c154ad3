import { boatProfileSchema } from '../lib/boat/boatProfile';
import { createSavedStore } from './savedStore';

export const useBoat = createSavedStore('boat', boatProfileSchema);
