import { jest } from '@jest/globals';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { ANDROID_WIDGETS } from '../../widgets/identity';

const PLACED = Object.values(ANDROID_WIDGETS).map((widgetName, widgetId) => ({
  widgetName,
  widgetId,
  width: 170,
  height: 160,
}));

/** A home screen with one widget of each size. It stands in for the library's native module alone. */
export function androidHomeScreen() {
  const drawn = {};
  AndroidWidget.getWidgetInfo = async (name) => PLACED.filter(({ widgetName }) => widgetName === name);
  AndroidWidget.drawWidgetById = (trees, name) => {
    drawn[name === ANDROID_WIDGETS.small ? 'small' : 'medium'] = trees;
  };
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  const { publishWidgets } = jest.requireActual('@/platform/widgets/index.android');
  const task = register.mock.calls[0][1]();
  return {
    drawn,
    async publish(timeline, now) {
      await publishWidgets(timeline, now);
      // The library does not wait for its own drawing.
      await new Promise(setImmediate);
    },
    /** Android's timed update, with the app closed. */
    async update() {
      for (const widget of PLACED) await task({ ...widget, widgetAction: 'WIDGET_UPDATE' });
    },
  };
}
