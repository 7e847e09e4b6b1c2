import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules, PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetData } from '@/domain/widgets/widget-data';
import { findWidgetEntry } from '@/domain/widgets/widget-entry';
import { WIDGET_KINDS, type WidgetKind } from '@/domain/widgets/widget-kinds';
import { renderAndroidWidget } from '@/widgets/android-renderer';
import { createFrame } from '@/widgets/frame';
import { buildWidgetLayout } from '@/widgets/layouts';
import { WIDGET_DATA_KEY } from '@/widgets/storage-keys';

import type { WidgetService } from '../widgets';
import { deviceClock } from './system';

function renderCurrentEntry(data: WidgetData | null, info: WidgetInfo): WidgetRepresentation {
  const entry = data && findWidgetEntry(data, deviceClock.getNow(), deviceClock.getTimeZone());
  const frame = createFrame(info.width, info.height, PixelRatio.getFontScale());
  return renderAndroidWidget(buildWidgetLayout(info.widgetName as WidgetKind, entry, frame), frame);
}

/** Returns null for unreadable data: a rejected task would leave the previous day on screen. */
async function readWidgetData(): Promise<WidgetData | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(WIDGET_DATA_KEY)) ?? 'null');
  } catch {
    return null;
  }
}

/** Android runs this task, with no activity, when a widget is added, resized or due an update. */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderCurrentEntry(await readWidgetData(), widgetInfo));
  });
}

export function createAndroidWidgets(): WidgetService {
  // Expo Go lacks the native module, and every call to the library would throw.
  if (!NativeModules.AndroidWidget) return { platform: 'android', publish: async () => undefined };
  return {
    platform: 'android',
    async publish(data) {
      await AsyncStorage.setItem(WIDGET_DATA_KEY, JSON.stringify(data));
      await Promise.all(
        WIDGET_KINDS.map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (info) => renderCurrentEntry(data, info),
          }),
        ),
      );
    },
    requestPin: (widgetName) => requestPinWidget({ widgetName }),
  };
}
