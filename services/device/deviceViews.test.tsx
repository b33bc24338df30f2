import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Button } from 'react-native';
import Pdf from 'react-native-pdf';
import { AndroidDatePicker } from './AndroidDatePicker';
import { DevicePdfView } from './DevicePdfView';
import { IosDatePicker } from './IosDatePicker';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
/** Still 14 March in UTC. */
const LOCAL_MIDNIGHT = new Date(2027, 2, 15);

const pickerProps = {
  title: 'Date',
  initialDate: '2027-01-08',
  onSelect: jest.fn(),
  onCancel: jest.fn(),
  renderSheet: (calendar: ReactNode, onDone: () => void) => (
    <>
      {calendar}
      <Button title="Done" aria-label="Done" onPress={onDone} />
    </>
  ),
};

beforeEach(() => jest.clearAllMocks());

describe('IosDatePicker', () => {
  beforeEach(() => {
    render(<IosDatePicker {...pickerProps} />);
  });

  it('selects the initial date on Done', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(pickerProps.onSelect.mock.calls).toEqual([['2027-01-08']]);
  });

  it('selects the changed local date on Done', () => {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, LOCAL_MIDNIGHT);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(pickerProps.onSelect.mock.calls).toEqual([['2027-03-15']]);
  });
});

describe('AndroidDatePicker', () => {
  const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

  function getDialogOptions() {
    return open.mock.lastCall![0];
  }

  it('selects the local date', () => {
    render(<AndroidDatePicker {...pickerProps} />);
    getDialogOptions().onValueChange?.(CHANGE_EVENT, LOCAL_MIDNIGHT);
    expect(pickerProps.onSelect.mock.calls).toEqual([['2027-03-15']]);
  });

  it('cancels when the dialog is dismissed', () => {
    render(<AndroidDatePicker {...pickerProps} />);
    getDialogOptions().onDismiss?.();
    expect(pickerProps.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog on a render', () => {
    render(<AndroidDatePicker {...pickerProps} />);
    screen.rerender(<AndroidDatePicker {...pickerProps} onSelect={jest.fn()} />);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<AndroidDatePicker {...pickerProps} />).unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });

  it('moves an initialDate before minDate into the range', () => {
    render(<AndroidDatePicker {...pickerProps} minDate="2027-03-15" />);
    expect(getDialogOptions().value).toEqual(LOCAL_MIDNIGHT);
  });

  it('lowers a minDate that is after maxDate', () => {
    render(<AndroidDatePicker {...pickerProps} minDate="2027-04-01" maxDate="2027-03-15" />);
    expect(getDialogOptions().minimumDate).toEqual(LOCAL_MIDNIGHT);
  });
});

describe('DevicePdfView', () => {
  it.each([
    ['Password required or incorrect password.', 'locked'],
    ['Load pdf failed. path=/a.pdf', 'damaged'],
  ])('reports "%s" as %s', (message, expectedReason) => {
    const onError = jest.fn();
    render(<DevicePdfView uri="file:///a.pdf" onError={onError} />);
    fireEvent(screen.UNSAFE_getByType(Pdf), 'error', new Error(message));
    expect(onError.mock.calls).toEqual([[expectedReason]]);
  });

  it('does not redraw when onError changes', () => {
    render(<DevicePdfView uri="file:///a.pdf" onError={jest.fn()} />);
    screen.rerender(<DevicePdfView uri="file:///a.pdf" onError={jest.fn()} />);
    expect(Pdf).toHaveBeenCalledTimes(1);
  });
});
