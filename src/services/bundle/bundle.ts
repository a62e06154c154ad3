import { createPort } from '../port';

export type BundledFile = 'practiceChart' | 'coastline' | 'regularFont' | 'italicFont' | 'boldFont';

/** Reads a file that ships inside the app. */
export const bundle = createPort<(file: BundledFile) => Promise<Uint8Array>>('bundle');
