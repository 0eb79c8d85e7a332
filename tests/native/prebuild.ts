import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/images'];

/**
 * Runs `expo prebuild` on a temporary copy of the project, because the command rewrites package.json.
 * Returns the copy's directory, which the caller removes.
 */
export function runPrebuild(platform: 'android' | 'ios'): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hushtide-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );

  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  return outputDirectory;
}
