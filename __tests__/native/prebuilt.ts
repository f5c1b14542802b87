import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

/** Where `prebuild.ts` has put the generated projects, with `ios/` and `android/` inside. */
export const PREBUILT = join(__dirname, '../../build/prebuilt');

export const prebuiltText = (path: string) => readFileSync(join(PREBUILT, path), 'utf8');
export const prebuiltPlist = (path: string) => plist.parse(prebuiltText(path));

export const infoPlist = () => prebuiltPlist('ios/CruiseJournal/Info.plist');
export const entitlements = () => prebuiltPlist('ios/CruiseJournal/CruiseJournal.entitlements');
export const androidManifest = async () =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(PREBUILT, 'android/app/src/main/AndroidManifest.xml'),
    )
  ).manifest;
