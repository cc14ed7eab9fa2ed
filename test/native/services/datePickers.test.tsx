import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { NavigationContainer } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';
import { rootReducer } from '../../../src/redux/rootReducer';
import { AndroidDatePicker } from '../../../src/services/datePicker/AndroidDatePicker';
import type { DatePickerProps } from '../../../src/services/datePicker/DatePicker';
import { IosDatePicker } from '../../../src/services/datePicker/IosDatePicker';

/** Shanghai was not at +08:00 on the first three of these days. */
const ISO_DATES = ['1900-01-31', '1940-06-01', '1988-04-17', '2100-12-31'];

const createProps = (overrides: Partial<DatePickerProps>): DatePickerProps => ({
  mode: 'date',
  value: fromIsoDate('2027-01-07'),
  label: 'Birth date',
  language: 'en',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
  ...overrides,
});

/** What a native picker shows for `time`, as `YYYY-MM-DD HH:mm:ss`. */
const formatInZone = (time: Date | number, timeZone: string) =>
  new Date(time).toLocaleString('sv-SE', { timeZone });

describe('AndroidDatePicker', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss');

  beforeEach(() => {
    openDialog.mockReset().mockReturnValue();
    dismissDialog.mockReset().mockResolvedValue(true);
  });

  const renderPicker = (overrides: Partial<DatePickerProps> = {}) => {
    const props = createProps(overrides);
    render(<AndroidDatePicker {...props} />);
    return { props, dialog: openDialog.mock.lastCall![0] as any };
  };

  it.each(ISO_DATES)('shows %s in a zone without offset', isoDate => {
    const { dialog } = renderPicker({ value: fromIsoDate(isoDate) });
    expect(dialog.timeZoneName).toBe('GMT');
    expect(formatInZone(dialog.value, 'GMT')).toBe(`${isoDate} 12:00:00`);
  });

  it.each(ISO_DATES)('confirms %s as a day number', isoDate => {
    const { dialog, props } = renderPicker();
    dialog.onValueChange({}, new Date(`${isoDate}T12:00Z`));
    expect(props.onConfirm).toHaveBeenCalledWith(fromIsoDate(isoDate));
  });

  it.each([
    [0, '00:00:00'],
    [1439, '23:59:00'],
  ])('shows and confirms minute %i as %s', (value, timeText) => {
    const { dialog, props } = renderPicker({ mode: 'time', value });
    expect(formatInZone(dialog.value, dialog.timeZoneName)).toContain(timeText);
    dialog.onValueChange({}, dialog.value);
    expect(props.onConfirm).toHaveBeenCalledWith(value);
  });

  it.each(['onDismiss', 'onError'])('is dismissed by %s', callbackName => {
    const { dialog, props } = renderPicker();
    dialog[callbackName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen on a re-render', () => {
    renderPicker();
    screen.rerender(<AndroidDatePicker {...createProps({ value: 0 })} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('confirms through the latest callback', () => {
    const { dialog } = renderPicker();
    const latestProps = createProps({});
    screen.rerender(<AndroidDatePicker {...latestProps} />);
    dialog.onValueChange({}, dialog.value);
    expect(latestProps.onConfirm).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it is unmounted', () => {
    renderPicker({ mode: 'time', value: 0 });
    screen.unmount();
    expect(dismissDialog).toHaveBeenCalledWith('time');
  });
});

describe('IosDatePicker', () => {
  const renderPicker = (overrides: Partial<DatePickerProps> = {}) => {
    const props = createProps(overrides);
    render(
      <Provider store={configureStore({ reducer: rootReducer })}>
        <NavigationContainer>
          <IosDatePicker {...props} />
        </NavigationContainer>
      </Provider>,
    );
    return props;
  };

  const selectTime = (isoTime: string) =>
    fireEvent(screen.getByTestId('date-picker'), 'change', {
      nativeEvent: { timestamp: Date.parse(isoTime) },
    });

  const pressButton = (name: string) =>
    fireEvent.press(screen.getByRole('button', { name }));

  it('shows the day in a zone without offset', () => {
    renderPicker({ value: fromIsoDate('1940-06-01') });
    const { date, timeZoneName } = screen.getByTestId('date-picker').props;
    expect(timeZoneName).toBe('GMT');
    expect(formatInZone(date, 'GMT')).toBe('1940-06-01 12:00:00');
  });

  it('confirms only the last selection, on Done', () => {
    const { onConfirm } = renderPicker({ mode: 'time', value: 540 });
    selectTime('2000-01-01T10:00Z');
    selectTime('2000-01-01T10:45Z');
    pressButton('Done');
    expect((onConfirm as jest.Mock).mock.calls).toEqual([[645]]);
  });

  it('confirms the day shown when the value is out of range', () => {
    const { onConfirm } = renderPicker({ value: fromIsoDate('1850-05-05') });
    pressButton('Done');
    expect(onConfirm).toHaveBeenCalledWith(fromIsoDate('1900-01-01'));
  });

  it('discards the selection on Cancel', () => {
    const { onConfirm, onDismiss } = renderPicker();
    selectTime('1988-04-17T12:00Z');
    pressButton('Cancel');
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
