import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@/testing';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const library = jest.requireMock('@react-native-community/datetimepicker');
const isIos = Platform.OS === 'ios';
const nativePicker = isIos ? library.default : library.DateTimePickerAndroid.open;

async function renderPicker(isOpen = true) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(
    <DeviceDatePicker
      isOpen={isOpen}
      title="Date"
      value="2030-03-05"
      minimumDate="2030-03-01"
      maximumDate="2030-03-30"
      locale="en"
      {...callbacks}
    />,
  );
  return callbacks;
}

function pickDate(date: Date) {
  act(() => nativePicker.mock.lastCall[0].onValueChange({}, date));
  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

function dismissPicker() {
  if (isIos) {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  } else {
    nativePicker.mock.lastCall[0].onDismiss();
  }
}

beforeEach(() => nativePicker.mockClear());

test('a closed picker shows nothing', async () => {
  await renderPicker(false);

  expect(nativePicker).not.toHaveBeenCalled();
});

test("the range covers its first and last day in the phone's zone", async () => {
  await renderPicker();

  expect(nativePicker.mock.lastCall[0]).toMatchObject({
    value: new Date(2030, 2, 5, 12),
    minimumDate: new Date(2030, 2, 1),
    maximumDate: new Date(2030, 2, 30, 23, 59, 59, 999),
  });
});

test.each([0, 23])(
  'a date picked at hour %d is reported as the same calendar date',
  async (hour) => {
    const { onChange } = await renderPicker();

    pickDate(new Date(2030, 2, 7, hour));

    expect(onChange.mock.calls).toEqual([['2030-03-07']]);
  },
);

test('dismissing the picker closes it with no change', async () => {
  const { onChange, onClose } = await renderPicker();

  dismissPicker();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});
