import { Asset } from 'expo-asset';

/** Returns the local URI of a bundled asset. On Android this first copies the asset out of the APK. */
export async function resolveAssetUri(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return localUri;
}
