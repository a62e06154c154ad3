import { createPort } from '../port';

export type Sounder = { chime: () => Promise<void> };

export const sounder = createPort<Sounder>('sound');
