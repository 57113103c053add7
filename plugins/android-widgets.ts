import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';
import { SYSTEM_TEXTS, type SystemTexts } from '../src/locales/system-texts';
import { ANDROID_WIDGETS, type WidgetSize } from '../widgets/identity';

/** The shortest period that Android allows. The first update after midnight starts the new day. */
const UPDATE_PERIOD_MS = 30 * 60_000;

/** String resources for the widget picker. The library chooses the descriptions' names. */
export function androidWidgetTexts({ widgetName, widgetDescription }: SystemTexts): Record<string, string> {
  const descriptions = Object.values(ANDROID_WIDGETS).map((name) => [
    `widget_${name.toLowerCase()}_description`,
    widgetDescription,
  ]);
  return { widget_name: widgetName, ...Object.fromEntries(descriptions) };
}

/** The library marks its strings as not translatable, which Android's lint holds against the translations. */
const withTranslatableTexts: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    for (const [name, value] of Object.entries(androidWidgetTexts(SYSTEM_TEXTS.en))) {
      AndroidConfig.Strings.removeStringItem(name, mod.modResults);
      AndroidConfig.Strings.setStringItem([{ $: { name }, _: value }], mod.modResults);
    }
    return mod;
  });

const widget = (size: WidgetSize, cells: number, minWidth: Widget['minWidth']): Widget => ({
  name: ANDROID_WIDGETS[size],
  label: '@string/widget_name',
  description: SYSTEM_TEXTS.en.widgetDescription,
  previewImage: `./assets/widget-${size}.png`,
  minWidth,
  minHeight: '110dp',
  targetCellWidth: cells,
  targetCellHeight: 2,
  updatePeriodMillis: UPDATE_PERIOD_MS,
});

export const withAndroidWidgets: ConfigPlugin = (config) =>
  // Mods run last to first.
  withPlugins(config, [
    withTranslatableTexts,
    ['react-native-android-widget', { widgets: [widget('small', 2, '110dp'), widget('medium', 4, '250dp')] }],
  ]);
