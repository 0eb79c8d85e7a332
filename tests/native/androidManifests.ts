import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './prebuild';

interface ExpoModuleList {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModuleList {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Output>(command: string): Output {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }));
}

/** Lists the main manifests of the autolinked libraries. Their Maven dependencies are not included. */
export function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModuleList>('resolve');
  const { dependencies } = runAutolinking<ReactNativeModuleList>('react-native-config');
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];

  return projects.flatMap(({ sourceDir }) => {
    const mainDirectory = path.join(sourceDir, 'src/main');
    return readdirSync(mainDirectory)
      .filter((fileName) => fileName.startsWith('AndroidManifest'))
      .map((fileName) => path.join(mainDirectory, fileName));
  });
}

/**
 * Returns the sorted permissions that remain after merging `manifestPaths`, lowest priority first.
 * As in Gradle's manifest merger, `tools:node="remove"` cancels a lower-priority declaration.
 */
export async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const elements = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
    for (const { $: attributes } of elements) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions].sort();
}
