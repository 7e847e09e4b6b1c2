import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_KINDS } from '../domain/widgets/widget-kinds';
import { widgets } from '../locales/en/widgets';

/** The shortest period that Android accepts. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;
const FONT_DIRECTORY = '../node_modules/@expo-google-fonts';

export function createAndroidWidgetOptions(
  assetDirectory: `./${string}` | `../${string}`,
): WithAndroidWidgetsParams {
  return {
    fonts: [
      `${FONT_DIRECTORY}/figtree/500Medium/Figtree_500Medium.ttf`,
      `${FONT_DIRECTORY}/figtree/600SemiBold/Figtree_600SemiBold.ttf`,
      `${FONT_DIRECTORY}/literata/600SemiBold/Literata_600SemiBold.ttf`,
    ],
    widgets: WIDGET_KINDS.map((kind) => ({
      name: kind,
      label: widgets.kinds[kind].name,
      description: widgets.kinds[kind].description,
      previewImage: `${assetDirectory}/widget-previews/${kind}.png`,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: UPDATE_PERIOD_MS,
    })),
  };
}
