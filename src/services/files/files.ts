import { createPort } from '../port';

/** The app's own lasting storage. Paths are relative, with `/` between folders. */
export type Files = {
  read: (path: string) => Promise<Uint8Array>;
  /** Makes the folders. A kill leaves the whole file or none. */
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  /** A file, or a folder with all in it. What is not there is no error. */
  remove: (path: string) => Promise<void>;
};

export const files = createPort<Files>('files');
