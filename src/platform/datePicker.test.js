import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const { DatePicker } = createDatePicker();
  const events = [];
  const createElement = () => (
    <DatePicker
      value="2027-01-08"
      onChange={date => events.push(date)}
      onClose={() => events.push('closed')}
    />
  );
  render(createElement());
  return { events, rerender: () => screen.rerender(createElement()) };
}

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens on the local day of the value', () => {
    renderPicker('android');
    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: new Date(2027, 0, 8) });
  });

  test('reports the chosen day and closes', () => {
    const { events } = renderPicker('android');
    getDialogOptions().onValueChange({}, new Date(2026, 11, 31, 23, 30));
    expect(events).toEqual(['2026-12-31', 'closed']);
  });

  test.each(['onDismiss', 'onError'])('only closes after %s', callbackName => {
    const { events } = renderPicker('android');
    getDialogOptions()[callbackName]();
    expect(events).toEqual(['closed']);
  });

  test('does not reopen the dialog when its parent renders', () => {
    renderPicker('android').rerender();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const selectDate = date => act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, date));

  test('shows the calendar on the local day of the value', () => {
    renderPicker('ios');
    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
      mode: 'date',
      display: 'inline',
      value: new Date(2027, 0, 8),
    });
  });

  test('Done reports the selected day and closes', () => {
    const { events } = renderPicker('ios');
    selectDate(new Date(2026, 11, 31));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(events).toEqual(['2026-12-31', 'closed']);
  });

  test('Cancel drops the selection', () => {
    const { events } = renderPicker('ios');
    selectDate(new Date(2026, 11, 31));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(events).toEqual(['closed']);
  });
});
