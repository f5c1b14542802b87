import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

/** Where `prebuild.ts` has put the generated projects, with `ios/` and `android/` inside. */
export const PREBUILT = join(__dirname, '../../build/prebuilt');

export const prebuiltText = (path: string) => readFileSync(join(PREBUILT, path), 'utf8');
export const prebuiltPlist = (path: string) => plist.parse(prebuiltText(path));

const jsonFrom = (...args: string[]) =>
  JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
export const autolinking = (command: 'resolve' | 'react-native-config', platform: string) =>
  jsonFrom(require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json');
export const syntaxFaults = (language: 'swift' | 'kotlin', files: string[]) =>
  jsonFrom('--liftoff-only', '__tests__/widgets/support/syntaxFaults.mjs', language, ...files);

export const infoPlist = () => prebuiltPlist('ios/CruiseJournal/Info.plist');
export const entitlements = () => prebuiltPlist('ios/CruiseJournal/CruiseJournal.entitlements');
export const androidManifest = async () =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(PREBUILT, 'android/app/src/main/AndroidManifest.xml'),
    )
  ).manifest;
