import { afterEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import '@/locales/i18n';
import { Sheet } from './sheet';
import { ToastOutlet, ToastProvider, useToast } from './toast';
import { Total } from './total';

// What only a phone does. The browser tests cover the rest.

afterEach(() => {
  jest.restoreAllMocks();
});

test('VoiceOver is told of a change to a total, and of nothing else', async () => {
  const announce = jest.fn();
  AccessibilityInfo.announceForAccessibilityWithOptions = announce;
  await render(<Total>$1.00</Total>);
  await screen.rerender(<Total>$1.00</Total>);
  await screen.rerender(<Total>$2.50</Total>);
  expect(announce.mock.calls).toEqual([['$2.50', { queue: true }]]);
});

test('a sheet fades in unless motion is reduced', async () => {
  const sheet = (key) => <Sheet key={key} title="Lunch" onClose={() => {}} />;
  await render(sheet('before'));
  expect(screen.root).toHaveProp('animationType', 'fade');
  const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([name]) => name === 'reduceMotionChanged',
  );
  onChange(true);
  await screen.rerender(sheet('after'));
  expect(screen.root).toHaveProp('animationType', 'none');
});

test.each([
  { isReading: false, seconds: 5 },
  { isReading: true, seconds: 30 },
])('a toast lasts $seconds s when screen reader use is $isReading', async ({ isReading, seconds }) => {
  jest.useFakeTimers();
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isReading);
  function Deleted() {
    const toast = useToast();
    useEffect(() => toast({ text: 'Deleted Pasta' }), [toast]);
    return <ToastOutlet />;
  }
  await render(<Deleted />, { wrapper: ToastProvider });
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000 - 1));
  expect(screen.getByText('Deleted Pasta')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.queryByText('Deleted Pasta')).toBeNull();
});
