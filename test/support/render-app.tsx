import { jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '@/shell/app';
import { openDiary } from '@/store/db/open';
import { claimDevice } from './node-device';
import { testClock, USD } from './test-store';

const ALL_BUT_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Sets the phone's clock, which then runs on, to a local time such as 2027-01-06T12:00. Timers stay real. */
export function setPhoneTime(localTime) {
  jest.useFakeTimers({ now: new Date(localTime), advanceTimers: true, doNotFake: ALL_BUT_DATE });
}

/**
 * Starts the whole app as on an iPhone, at noon on `day`.
 * `seed({ store, clock })` fills the diary first, and `link` is the address that the app is opened with.
 */
export async function renderApp({ day = '2027-01-06', seed, link = null } = {}) {
  setPhoneTime(`${day}T12:00`);
  if (seed) {
    const device = await new Promise((onGranted) => claimDevice({ onGranted }));
    const clock = testClock(day);
    const { store, close } = await openDiary({ device, clock, currency: () => USD });
    await seed({ store, clock });
    await close();
  }
  Linking.getInitialURL.mockResolvedValue(link);
  return render(<App />);
}

const listeners = new Map();

for (const source of [AppState, Linking]) {
  source.addEventListener.mockImplementation((event, listener) => {
    if (!listeners.has(event)) listeners.set(event, new Set());
    listeners.get(event).add(listener);
    return { remove: () => listeners.get(event).delete(listener) };
  });
}

const emit = (event, value) => act(async () => listeners.get(event)?.forEach((listener) => listener(value)));

/** Opens a link while the app is running. */
export const openLink = (url) => emit('url', { url });

/** Takes 'background' or 'active'. */
export function setAppState(state) {
  AppState.currentState = state;
  return emit('change', state);
}
