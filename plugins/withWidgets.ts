import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { escape } from 'es-toolkit/string';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';
import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import de from '../src/i18n/de/widgets.json';
import en from '../src/i18n/en/widgets.json';
import { ANDROID_WIDGETS } from '../src/lib/widgets/androidNames';
import { widgetFonts } from './widgetFonts';

const HALF_HOUR = 30 * 60 * 1000;

/** Cells across and down on Android 12 and later, then the least size in dp. */
const CELLS = {
  small: [2, 2, 110, 110],
  medium: [4, 2, 250, 110],
  large: [4, 4, 250, 270],
  round: [1, 1, 40, 40],
} as const;

const families = Object.keys(CELLS) as (keyof typeof CELLS)[];

const widgets = families.map((family): Widget => {
  const [targetCellWidth, targetCellHeight, width, height] = CELLS[family];
  return {
    name: ANDROID_WIDGETS[family],
    label: `@string/voyage_widget_${family}`,
    description: '@string/voyage_widget_description',
    targetCellWidth,
    targetCellHeight,
    minWidth: `${width}dp`,
    minHeight: `${height}dp`,
    resizeMode: 'horizontal|vertical',
    previewImage: `./assets/widgets/${family}.png`,
    // The backstop for the alarm in modules/widget-alarm.
    updatePeriodMillis: HALF_HOUR,
  };
});

/** The widget library writes one language only, so its strings point at these. */
function withGalleryStrings(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [folder, { gallery }] of Object.entries({ values: en, 'values-de': de })) {
        const strings = [...families, 'description' as const].map(
          (key) => `  <string name="voyage_widget_${key}">"${escape(gallery[key])}"</string>\n`,
        );
        const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', folder);
        mkdirSync(path, { recursive: true });
        writeFileSync(join(path, 'voyage_widgets.xml'), `<resources>\n${strings.join('')}</resources>\n`);
      }
      return mod;
    },
  ]);
}

export function withWidgets(config: ExpoConfig): ExpoConfig {
  const widgetAppGroup = `group.${config.ios?.bundleIdentifier}`;
  const android: WithAndroidWidgetsParams = { widgets, fonts: Object.values(widgetFonts) };
  return withGalleryStrings({
    ...config,
    ios: {
      ...config.ios,
      entitlements: {
        ...config.ios?.entitlements,
        'com.apple.security.application-groups': [widgetAppGroup],
      },
    },
    extra: { ...config.extra, widgetAppGroup },
    plugins: [...(config.plugins ?? []), '@bacons/apple-targets', ['react-native-android-widget', android]],
  });
}
