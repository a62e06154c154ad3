import type { Files } from './files';

async function locate(path: string, create: boolean): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create });
  return [folder, names[names.length - 1]];
}

export const deviceFiles: Files = {
  async read(path) {
    const [folder, name] = await locate(path, false);
    return new Uint8Array(await (await (await folder.getFileHandle(name)).getFile()).arrayBuffer());
  },
  async write(path, bytes) {
    const [folder, name] = await locate(path, true);
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  },
  async remove(path) {
    try {
      const [folder, name] = await locate(path, false);
      await folder.removeEntry(name, { recursive: true });
    } catch (error) {
      if ((error as DOMException).name !== 'NotFoundError') throw error;
    }
  },
};
