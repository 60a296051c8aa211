import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { TimePicker } from '../../src/device/native/TimePicker';
import { i18n } from '../../src/i18n';
import { setPlatform } from '../support/platform';

// The preset resolves the library's iOS component, and its stub of the Android API.
const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

const CHOSEN_DATE = new Date('2027-03-28T02:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 } };
const onConfirm = jest.fn();
const onCancel = jest.fn();

jest.useFakeTimers();

function buildPicker(handleConfirm = onConfirm) {
  return (
    <I18nextProvider i18n={i18n}>
      <TimePicker title="Start" initialTime="09:05" onConfirm={handleConfirm} onCancel={onCancel} />
    </I18nextProvider>
  );
}

describe('on Android', () => {
  beforeEach(() => {
    setPlatform('android');
    render(buildPicker());
  });

  function getDialogOptions() {
    return openDialog.mock.lastCall![0];
  }

  test('opens a 24-hour dialog at the initial time', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: true, timeZoneName: 'UTC' });
    expect(getDialogOptions().value.toISOString()).toContain('T09:05');
  });

  test('does not reset the dialog when its screen renders again', () => {
    screen.rerender(buildPicker(jest.fn()));
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('reports the chosen time to the latest handler', () => {
    const latestHandler = jest.fn();
    screen.rerender(buildPicker(latestHandler));
    getDialogOptions().onValueChange!(CHANGE_EVENT, CHOSEN_DATE);
    expect(latestHandler).toHaveBeenCalledWith('02:30');
  });

  test('reports a dismissal', () => {
    getDialogOptions().onDismiss!();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when its screen closes', () => {
    screen.unmount();
    expect(dismissDialog).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    setPlatform('ios', 26);
    render(buildPicker());
    fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'spinner' }), 'change', CHANGE_EVENT);
  });

  test('turning the wheels confirms nothing', () => {
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('Done reports the time on the wheels', () => {
    fireEvent.press(screen.getByRole('button', { name: i18n.t('common.done') }));
    expect(onConfirm).toHaveBeenCalledWith('02:30');
  });
});
