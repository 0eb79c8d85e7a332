import plist from '@expo/plist';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runPrebuild } from './prebuild';

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = runPrebuild('ios');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, 'ios', relativePath), 'utf8');
}

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readProjectFile(`Hushtide/${fileName}`));
}

describe('capabilities', () => {
  test('declares audio as the only background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  test('declares no entitlement', () => {
    expect(readPlist('Hushtide.entitlements')).toEqual({});
  });

  test("declares no purpose string except the development launcher's", () => {
    const purposeKeys = Object.keys(readPlist('Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(purposeKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test("has the build phase that strips the development launcher's purpose string from a release", () => {
    expect(readProjectFile('Hushtide.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });
});

describe('backup', () => {
  test('excludes the database directory before React Native starts', () => {
    expect(readProjectFile('Hushtide/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test("excludes the directory that is expo-sqlite's default", () => {
    const sqliteModulePath = path.join(PROJECT_DIRECTORY, 'node_modules/expo-sqlite/ios/SQLiteModule.swift');

    expect(readFileSync(sqliteModulePath, 'utf8')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(readProjectFile('Hushtide/AppDelegate.swift')).toContain(
      'documentsDirectory.appendingPathComponent("SQLite")',
    );
  });
});

describe('appearance', () => {
  test('uses the dark interface style', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Dark');
  });

  test('sets the root view background to the dark base color', () => {
    expect(readPlist('Info.plist').RCTRootViewBackgroundColor).toBe(0xff0b0f19);
  });

  test('lists English, Korean and Spanish in the per-app language setting', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(['en', 'ko', 'es']);
  });
});
