import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** `downloadAsync` copies the asset out of the app's package; it uses no network in a release build. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri as string).bytes();
}
