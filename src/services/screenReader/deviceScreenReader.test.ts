import { AccessibilityInfo } from 'react-native';

import { deviceScreenReader } from './deviceScreenReader';

const addEventListener = AccessibilityInfo.addEventListener as jest.Mock;

test('isEnabled reports a running screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  expect(await deviceScreenReader.isEnabled()).toBe(true);
});

test('subscribe listens for screen reader changes', () => {
  const listener = jest.fn();

  deviceScreenReader.subscribe(listener);

  expect(addEventListener).toHaveBeenLastCalledWith('screenReaderChanged', listener);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = deviceScreenReader.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
