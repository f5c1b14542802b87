import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ANDROID_WIDGETS } from '../../src/lib/widgets/androidNames';
import { fontFamilies } from '../../src/theme/metrics';
import {
  PREBUILT,
  androidManifest,
  autolinking,
  entitlements,
  prebuiltPlist,
  prebuiltText,
} from './prebuilt';

const APP_GROUPS = 'com.apple.security.application-groups';
const MAIN = 'android/app/src/main';

describe('iOS', () => {
  const project = () => prebuiltText('ios/CruiseJournal.xcodeproj/project.pbxproj');

  it('embeds a WidgetKit extension built from targets/widget', () => {
    expect(project()).toContain('productType = "com.apple.product-type.app-extension"');
    expect(project()).toContain('CruiseWidgets.appex in Embed Foundation Extensions');
    expect(project()).toMatch(/isa = PBXFileSystemSynchronizedRootGroup;[^]*?path = widget;/);
    expect(project()).toContain('IPHONEOS_DEPLOYMENT_TARGET = 17.0');
    const { NSExtension } = prebuiltPlist('targets/widget/Info.plist');
    expect(NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
  });

  it('gives the app and the extension the App Group that the Swift derives', () => {
    const [, appId] = /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.-]+)\.widget"?;/.exec(project())!;
    const [, path] = /CODE_SIGN_ENTITLEMENTS = "?([^;"]*CruiseWidgets[^;"]*)"?;/.exec(project())!;
    expect(entitlements()[APP_GROUPS]).toEqual([`group.${appId}`]);
    expect(prebuiltPlist(join('ios', path))[APP_GROUPS]).toEqual([`group.${appId}`]);
  });
});

describe('Android', () => {
  it.each(Object.entries(ANDROID_WIDGETS))('has a receiver for the %s widget', async (family, name) => {
    const { receiver } = (await androidManifest()).application[0];
    expect(receiver.find(({ $ }) => $['android:name'] === `.widget.${name}`).$['android:label']).toBe(
      `@string/voyage_widget_${family}`,
    );
    const provider = prebuiltText(`${MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    expect(provider).toContain('android:updatePeriodMillis="1800000"');
    expect(provider).toContain('android:resizeMode="horizontal|vertical"');
    expect(existsSync(join(PREBUILT, MAIN, `res/drawable/${name.toLowerCase()}_preview.png`))).toBe(true);
    for (const folder of ['values', 'values-de']) {
      expect(prebuiltText(`${MAIN}/res/${folder}/voyage_widgets.xml`)).toContain(`"voyage_widget_${family}"`);
    }
  });

  it('bundles the fonts under the names that the widgets ask for', () => {
    const { regular, semiBold, extraBold } = fontFamilies;
    expect(readdirSync(join(PREBUILT, MAIN, 'assets/fonts'))).toEqual(
      expect.arrayContaining([regular, semiBold, extraBold].map((family) => `${family}.ttf`)),
    );
  });

  it('links the alarm, whose receiver hears of a reboot and of a new zone', () => {
    expect(JSON.stringify(autolinking('resolve', 'android'))).toContain('widgetalarm.WidgetAlarmModule');
    const manifest = prebuiltText('modules/widget-alarm/android/src/main/AndroidManifest.xml');
    for (const name of [
      'permission.RECEIVE_BOOT_COMPLETED',
      'action.BOOT_COMPLETED',
      'action.TIMEZONE_CHANGED',
    ]) {
      expect(manifest).toContain(name);
    }
  });
});
