import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { PREBUILT, androidManifest, infoPlist, prebuiltPlist, prebuiltText, syntaxFaults } from './prebuilt';

it("turns Android's Auto Backup off", async () => {
  expect((await androidManifest()).application[0].$['android:allowBackup']).toBe('false');
});

it('has the scene manifest that current iOS builds need', () => {
  expect(infoPlist().UIApplicationSceneManifest).toBeDefined();
});

it("declares why the app itself reads its own and the App Group's defaults", () => {
  expect(prebuiltPlist('ios/CruiseJournal/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toEqual([
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ]);
});

it('is not mirrored on a phone whose language runs from right to left', () => {
  expect(infoPlist().ExpoLocalization_supportsRTL).toBe(false);
  expect(prebuiltText('android/app/src/main/res/values/strings.xml')).toMatch(
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});

it("keeps Android's newest intent, and drops a replayed one before the libraries read it", () => {
  const java = join(PREBUILT, 'android/app/src/main/java');
  const files = readdirSync(java, { recursive: true, encoding: 'utf8' });
  const activity = join(
    java,
    files.find((path) => path.endsWith('MainActivity.kt'))!,
  );
  expect(syntaxFaults('kotlin', [activity])).toEqual([]);
  const source = readFileSync(activity, 'utf8');
  expect(source).toContain('import android.content.Intent\n');
  expect(source).toMatch(/fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+super\.onNewIntent/);
  expect(source).toMatch(/fun onCreate[^]*LAUNCHED_FROM_HISTORY[^]*super\.onCreate/);
});
