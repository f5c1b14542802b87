import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import {
  type WidgetInfo,
  type WidgetRepresentation,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { createWording } from '../../i18n/wording';
import type { Instant } from '../../lib/time/zones';
import { ANDROID_WIDGETS } from '../../lib/widgets/androidNames';
import { FEED_KEY, showingFrom } from '../../lib/widgets/feed';
import { readDeviceSettings } from '../device/deviceSettings';
import { androidWidget } from './androidWidget';
import { emptyFace } from './idleFaces';
import type { WidgetHost } from './widgetHost';

interface WidgetAlarm {
  redrawAt(instant: Instant | null): void;
}

function setAlarm(instant: Instant | null): void {
  try {
    requireOptionalNativeModule<WidgetAlarm>('WidgetAlarm')?.redrawAt(instant);
  } catch (error) {
    // The half-hourly update still comes.
    console.warn(error);
  }
}

/** Draws the present, however late the call comes, and sets the alarm anew. It never opens the database. */
async function draw(info: WidgetInfo): Promise<WidgetRepresentation> {
  const stored = await AsyncStorage.getItem(FEED_KEY).catch(() => null);
  const { locale, phoneZone } = readDeviceSettings();
  const showing = showingFrom(stored, { now: Date.now(), phoneZone });
  setAlarm(showing?.until ?? null);
  return androidWidget(showing?.face ?? emptyFace(createWording(locale)), info);
}

export const host: WidgetHost = {
  howToAdd: ['widgets.screen.howToAndroid'],
  register() {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction !== 'WIDGET_DELETED') renderWidget(await draw(widgetInfo));
    });
  },
  async publish(feed) {
    await AsyncStorage.setItem(FEED_KEY, JSON.stringify(feed));
    for (const widgetName of Object.values(ANDROID_WIDGETS)) {
      await requestWidgetUpdate({ widgetName, renderWidget: draw });
    }
  },
};
