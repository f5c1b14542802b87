import { androidManifest, infoPlist } from './prebuilt';

it("turns Android's Auto Backup off", async () => {
  expect((await androidManifest()).application[0].$['android:allowBackup']).toBe('false');
});

it('has the scene manifest that current iOS builds need', () => {
  expect(infoPlist().UIApplicationSceneManifest).toBeDefined();
});
