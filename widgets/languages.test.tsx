import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setBudget } from '@/store/settings/targets';
import { androidHomeScreen } from '@test/support/android-widget';
import { appGroup } from '@test/support/expo-widgets-module';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { renderIosLayout, textsOf } from '@test/support/ios-widget';
import { renderApp } from '@test/support/render-app';

const android = androidHomeScreen();

async function seed({ store }) {
  await store.write((tx) => setBudget(tx, 'day', 1000));
  await logProduct(store, await addProduct(store), grams(150));
}

test('widgets follow the language that is chosen in Settings', async () => {
  await renderApp({ seed, link: 'foodcost://settings' });
  for (const [language, today, weekday, ...lines] of [
    ['Deutsch', 'Heute', /^Mi\./, 'von $10.00', '$8.80 übrig'],
    ['Français', 'Aujourd’hui', /^mer\./, 'sur $10.00', 'Reste $8.80'],
    ['Español', 'Hoy', /^mié/, 'de $10.00', 'Quedan $8.80'],
  ]) {
    await fireEvent.press(await screen.findByRole('radio', { name: language }));
    const figures = ['$1.20', ...lines, '525 kcal'];
    await waitFor(() => {
      const ios = renderIosLayout(appGroup.layout, appGroup.timeline[0].props, {
        widgetFamily: 'systemSmall',
      });
      expect(textsOf(ios)).toEqual([today, ...figures]);
    });
    await android.publish(appGroup.timeline[0].props.timeline, new Date());
    expect(textsOf(android.drawn.small.light)).toEqual([expect.stringMatching(weekday), ...figures]);
  }
});
