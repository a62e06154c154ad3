import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from './files';

// The system purges the cache directory, so everything goes in the document directory.
export const deviceFiles: Files = {
  read: (path) => new File(Paths.document, path).bytes(),
  async write(path, bytes) {
    const partial = new File(Paths.document, `${path}.part`);
    partial.create({ intermediates: true, overwrite: true });
    partial.write(bytes);
    await partial.move(new File(Paths.document, path), { overwrite: true });
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? new Directory(Paths.document, path) : new File(Paths.document, path)).delete();
  },
};
