import { AndroidConfig, XML } from 'expo/config-plugins';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { listLibraryManifestPaths, mergePermissions } from './androidManifests';
import { runPrebuild } from './prebuild';

let outputDirectory: string;
let libraryManifestPaths: string[];

beforeAll(() => {
  outputDirectory = runPrebuild('android');
  libraryManifestPaths = listLibraryManifestPaths();
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function getSourcePath(relativePath: string): string {
  return path.join(outputDirectory, 'android/app/src', relativePath);
}

function readMainManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(getSourcePath('main/AndroidManifest.xml'));
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest());
}

function readResource(relativePath: string): string {
  return readFileSync(getSourcePath(`main/res/${relativePath}`), 'utf8');
}

function listPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  return mergePermissions([
    ...libraryManifestPaths,
    getSourcePath('main/AndroidManifest.xml'),
    getSourcePath(`${buildType}/AndroidManifest.xml`),
  ]);
}

describe('permissions', () => {
  test('limits a release build to the allowlist, which omits INTERNET', async () => {
    expect(await listPermissions('release')).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.POST_NOTIFICATIONS',
    ]);
  });

  test('keeps INTERNET in a debug build', async () => {
    expect(await listPermissions('debug')).toContain('android.permission.INTERNET');
  });

  test.each([
    ['Firebase Messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['Install Referrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
  ])('blocks a permission of the Maven dependency %s: %s', async (_dependency, permission) => {
    const { manifest } = await readMainManifest();

    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    });
  });
});

describe('audio', () => {
  test('declares one foreground service, of type mediaPlayback', async () => {
    const application = await readApplication();

    expect(application.service).toMatchObject([{ $: { 'android:foregroundServiceType': 'mediaPlayback' } }]);
  });

  test('keeps the service running when the task is removed from Recents', async () => {
    const application = await readApplication();

    expect(application.service).toMatchObject([{ $: { 'android:stopWithTask': 'false' } }]);
  });

  test('builds the audio library without prebuilt codecs', () => {
    const properties = readFileSync(path.join(outputDirectory, 'android/gradle.properties'), 'utf8');

    expect(properties).toContain('disableAudioapiFFmpeg=true');
    expect(properties).toContain('disableAudioapiStaticExternalLibs=true');
  });
});

describe('backup', () => {
  test('disables Auto Backup', async () => {
    const application = await readApplication();

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('references the data extraction rules', async () => {
    const application = await readApplication();

    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes files and databases from %s', async (section) => {
    const rules = await XML.parseXMLAsync(readResource('xml/data_extraction_rules.xml'));

    expect(rules).toHaveProperty(
      ['data-extraction-rules', section, 0, 'exclude'],
      expect.arrayContaining([
        { $: { domain: 'file', path: '.' } },
        { $: { domain: 'database', path: '.' } },
      ]),
    );
  });
});

describe('appearance', () => {
  test.each(['splashscreen_background', 'activityBackground'])('sets %s to the dark base color', (name) => {
    expect(readResource('values/colors.xml')).toContain(`<color name="${name}">#0b0f19</color>`);
  });

  test.each(['en', 'ko', 'es'])('lists the locale %s in the per-app language setting', (locale) => {
    expect(readResource('xml/locales_config.xml')).toContain(`<locale android:name="${locale}"/>`);
  });
});
